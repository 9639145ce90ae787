import type { StandSummary } from '@wayside/core';
import { useCallback } from 'react';
import { hasId } from '../../offline/overlays/collections';
import type { StandListName } from '../../offline/writes';
import { pickSummaryFields } from '../../utils/standSummary';
import { useNotificationOffer } from './useNotificationOffer';
import { useRunSignedIn } from '../useRunSignedIn';
import { useCollection, useUnsentWriteOverlay } from '../useViewerQuery';
import { useEnqueueWrites } from '../useWriteQueue';

interface StandMembership {
  isMember: boolean;
  toggleMembership: () => void;
}

/** Returns the function that queues a change to the list. It resolves like `enqueueWrites`. */
export function useSetMembership(
  listName: StandListName,
): (stand: StandSummary, isMember: boolean) => Promise<boolean> {
  const enqueueWrites = useEnqueueWrites();
  return useCallback(
    (stand, isMember) =>
      enqueueWrites({
        type: 'set_membership',
        listName,
        stand: pickSummaryFields(stand),
        isMember,
      }),
    [enqueueWrites, listName],
  );
}

/** The state of a Save or Follow toggle. A guest's toggle adds `stand` after sign-in. */
export function useStandMembership(listName: StandListName, stand: StandSummary): StandMembership {
  const runSignedIn = useRunSignedIn();
  const setMembership = useSetMembership(listName);
  const offerNotifications = useNotificationOffer();
  const applyUnsentWrites = useUnsentWriteOverlay(listName);
  // The toggle also responds while the list has not been loaded.
  const stands = useCollection(listName).data ?? applyUnsentWrites([]);
  const isMember = hasId(stands, stand.id);

  async function invertMembership(): Promise<void> {
    const isQueued = await setMembership(stand, !isMember);
    if (isQueued && listName === 'follows' && !isMember) {
      await offerNotifications();
    }
  }

  return { isMember, toggleMembership: () => runSignedIn(invertMembership) };
}
