import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * When the sign-in screen unmounts, runs the action that led to it, or drops the action if nobody
 * signed in. An action that navigates must not run earlier, or closing sign-in would close its screen.
 */
export function useActionAfterSignIn(): void {
  const { interfaceStore, sessionStore } = useServices();
  useEffect(
    () => () => {
      const { actionAfterSignIn } = interfaceStore.getState();
      interfaceStore.setState({ actionAfterSignIn: null });
      if (sessionStore.getState().token !== null) {
        actionAfterSignIn?.();
      }
    },
    [interfaceStore, sessionStore],
  );
}
