import { useIsOnline } from './useDevice';
import { useIsSessionExpired } from './useSession';
import { useShowToast } from './useToast';

function describeQueuedWrite(isOnline: boolean, isSessionExpired: boolean): string | null {
  if (isSessionExpired) {
    return 'Saved on this phone — it will be sent when you sign in again.';
  }
  return isOnline ? null : 'Saved on this phone — it will be sent when you’re back online.';
}

/** Returns the function that confirms a submission, with `sentMessage` if it can be sent now. */
export function useSubmissionToast(
  sentMessage = 'Submitted — it will appear after checks.',
): () => void {
  const showToast = useShowToast();
  const message = describeQueuedWrite(useIsOnline(), useIsSessionExpired()) ?? sentMessage;
  return () => showToast({ message });
}
