import { useServices } from '../../context/ServicesContext';
import { revokeSession } from '../../lib/auth';
import { formatCount } from '../../utils/countText';
import { useUnsentEntries } from '../useWriteQueue';

function describeSignOut(unsentCount: number): string {
  return unsentCount === 0
    ? 'Your favorites and plans will be here when you sign in again.'
    : `You have ${formatCount(unsentCount, 'unsent change')}. Anything unsent stays on this phone until you sign in again with the same email.`;
}

/** Returns the function that asks for confirmation and then signs out, online or offline. */
export function useSignOut(): () => Promise<void> {
  const { adapters, sessionStore } = useServices();
  const unsentCount = useUnsentEntries(() => true).length;
  return async () => {
    const isConfirmed = await adapters.dialogs.requestConfirmation({
      title: 'Sign out?',
      message: describeSignOut(unsentCount),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: unsentCount > 0,
    });
    if (!isConfirmed) {
      return;
    }
    const { token, endSession } = sessionStore.getState();
    if (token !== null) {
      // Offline, the server's session expires unused: the only copy of its token is deleted below.
      revokeSession(adapters.apiBaseUrl, token).catch(() => {});
    }
    await endSession();
  };
}
