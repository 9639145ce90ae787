import { useIsOnline } from './useDevice';
import { useIsSessionExpired } from './useSession';
import { useShowToast } from './useToast';

function describeSubmission(isOnline: boolean, isSessionExpired: boolean): string {
  if (isSessionExpired) {
    return 'Saved on this phone — it will be sent when you sign in again.';
  }
  return isOnline
    ? 'Submitted — it will appear after checks.'
    : 'Saved on this phone — it will be sent when you’re back online.';
}

/** Returns the function that confirms a queued stand or photo. */
export function useSubmissionToast(): () => void {
  const showToast = useShowToast();
  const message = describeSubmission(useIsOnline(), useIsSessionExpired());
  return () => showToast({ message });
}
