import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAdapters } from '../context/ServicesContext';

/**
 * Asks before the close button, a gesture or Android's back button discards a form's changes.
 * Returns the function that closes the screen without asking, for use after a successful submit.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const isSubmittedRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const isConfirmed =
      isSubmittedRef.current ||
      (await dialogs.requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmRemoval(data.action);
  });

  return useCallback(() => {
    isSubmittedRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
