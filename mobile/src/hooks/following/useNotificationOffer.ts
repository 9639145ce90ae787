import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useEnqueueWrites } from '../useWriteQueue';

/** Returns the function that offers notifications, once, to a user who has them off. */
export function useNotificationOffer(): () => Promise<void> {
  const { adapters, preferencesStore, sessionStore } = useServices();
  const enqueueWrites = useEnqueueWrites();
  return useCallback(async () => {
    const { user } = sessionStore.getState();
    if (!user || user.notifyUpdates || preferencesStore.getState().hasOfferedNotifications) {
      return;
    }
    preferencesStore.setState({ hasOfferedNotifications: true });
    const isAccepted = await adapters.dialogs.requestConfirmation({
      title: 'Turn on notifications?',
      message: `When a stand you follow posts news, it arrives by email at ${user.email}. You can change this in Profile.`,
      confirmLabel: 'Turn on',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      await enqueueWrites({ type: 'patch_user', patch: { notifyUpdates: true } });
    }
  }, [adapters, preferencesStore, sessionStore, enqueueWrites]);
}
