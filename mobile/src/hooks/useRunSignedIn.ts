import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Returns the function that runs `action` now for a signed-in user, and after sign-in for a guest.
 * Values that `action` captured from the guest's render are stale by then.
 */
export function useRunSignedIn(): (action: () => unknown) => void {
  const { interfaceStore, sessionStore } = useServices();
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (sessionStore.getState().user) {
        action();
      } else {
        interfaceStore.setState({ actionAfterSignIn: action });
        navigation.navigate('SignIn');
      }
    },
    [interfaceStore, sessionStore, navigation],
  );
}
