import type { JsonWrite } from '../../offline/writes';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useShowToast } from '../useToast';
import { useEnqueueWrites } from '../useWriteQueue';

type SaveAndClose = (write: JsonWrite | null, toastMessage: string) => Promise<void>;

/**
 * Guards a form's changes, and returns the function that queues its write and closes it. A null
 * `write` means that nothing changed. The form stays open when the write cannot be stored.
 */
export function useSaveAndClose(hasChanges: boolean): SaveAndClose {
  const closeScreen = useDiscardConfirmation(hasChanges);
  const enqueueWrites = useEnqueueWrites();
  const showToast = useShowToast();

  return async (write, toastMessage) => {
    if (write === null) {
      closeScreen();
    } else if (await enqueueWrites(write)) {
      showToast({ message: toastMessage });
      closeScreen();
    }
  };
}
