import { useMutation } from '@tanstack/react-query';
import type { AppServices } from '../../context/appServices';
import { useServices } from '../../context/ServicesContext';
import { type ModerationAction, sendDecision } from '../../lib/moderation';
import { getErrorCode } from '../../lib/requestError';
import { filterPagedItems, type PagedData } from '../../offline/pagedData';
import { AREA_KEY, getStandKey, MODERATION_KEY, VIEWER_KEY } from '../../offline/queryKeys';
import { evictStands } from '../../offline/standEviction';
import { transformCachedData } from '../../offline/viewerCache';
import { describeError } from '../../utils/errorText';
import { getModerationQueueKey } from './useModerationQueries';
import { useShowToast } from '../useToast';

interface Decision {
  action: ModerationAction;
  reason?: string;
}

interface DecisionSender {
  /** Confirms `action` if it asks for that. Resolves to true when nothing is left to decide. */
  submitDecision: (action: ModerationAction, reason?: string) => Promise<boolean>;
  isSending: boolean;
}

/** True when another moderator decided first, or the author deleted the item. */
function isAlreadySettled(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'already_decided' || code === 'not_found';
}

function removeQueueItem({ queryClient }: AppServices, action: ModerationAction): void {
  if (action.queueName) {
    const queryKey = getModerationQueueKey(action.queueName);
    transformCachedData(queryClient, queryKey, (data: PagedData<{ id: string }>) =>
      filterPagedItems(data, (item) => item.id !== action.request.id),
    );
  }
}

function refreshPublicStand(services: AppServices, { affectedStand }: ModerationAction): void {
  if (!affectedStand) {
    return;
  }
  const cache = services.getViewerCache();
  const { queryClient, viewerId } = cache;
  if (affectedStand.isUnlisted) {
    // Only the removal of cached photo files can fail, which does not affect the decision.
    evictStands(cache, services.adapters, [affectedStand.id]).catch(() => {});
  }
  // A merge also moves the moderator's own favorites, follows and plan stops.
  const queryKey = affectedStand.isUnlisted ? VIEWER_KEY : getStandKey(viewerId, affectedStand.id);
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: AREA_KEY });
}

export function useSendDecision(): DecisionSender {
  const services = useServices();
  const { adapters, apiClient, queryClient } = services;
  const showToast = useShowToast();

  const { mutateAsync, isPending } = useMutation({
    mutationFn: ({ action, reason }: Decision) => sendDecision(apiClient, action.request, reason),
    onSettled(_response, error, { action }) {
      showToast({ message: error ? describeError(error) : action.successMessage });
      if (!error) {
        refreshPublicStand(services, action);
      }
      if (!error || isAlreadySettled(error)) {
        removeQueueItem(services, action);
      }
      // One decision can close other reports, open claims and change the counts.
      void queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
    },
  });

  async function submitDecision(action: ModerationAction, reason?: string): Promise<boolean> {
    const isConfirmed =
      action.confirmationTitle === undefined ||
      (await adapters.dialogs.requestConfirmation({
        title: action.confirmationTitle,
        message: action.consequence,
        confirmLabel: action.label,
        cancelLabel: 'Cancel',
        isDestructive: action.tone === 'danger' || action.affectedStand?.isUnlisted,
      }));
    return isConfirmed && mutateAsync({ action, reason }).then(() => true, isAlreadySettled);
  }

  return { submitDecision, isSending: isPending };
}
