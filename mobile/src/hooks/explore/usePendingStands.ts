import type { StandSummary } from '@wayside/core';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { getCheckPollInterval } from '../../utils/checkPolling';
import { useRefetchOnFocus } from '../useRefetchOnFocus';
import { useCollection } from '../useViewerQuery';

/** The user's own stands that are queued or being checked. Calls `onApproved` when one passes. */
export function usePendingStands(onApproved: () => unknown): StandSummary[] {
  const query = useCollection('submissions', {
    refetchInterval: ({ state }) =>
      getCheckPollInterval(state.data?.filter(({ pendingStand }) => pendingStand !== null) ?? []),
  });
  useRefetchOnFocus(query);
  const submissions = query.data;
  const pendingStands = useMemo(
    () => submissions?.flatMap((submission) => submission.pendingStand ?? []) ?? [],
    [submissions],
  );

  const previousIdsRef = useRef<string[]>([]);
  const handleApproval = useEffectEvent(onApproved);
  useEffect(() => {
    const previousIds = previousIdsRef.current;
    previousIdsRef.current = pendingStands.map((stand) => stand.id);
    if (submissions?.some(({ id, status }) => status === 'approved' && previousIds.includes(id))) {
      handleApproval();
    }
  }, [submissions, pendingStands]);

  return pendingStands;
}
