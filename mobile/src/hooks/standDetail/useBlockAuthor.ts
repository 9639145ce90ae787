import type { NewBlock } from '@wayside/core';
import { useAdapters } from '../../context/ServicesContext';
import type { StandContent } from '../../utils/standDetail/standPhotos';
import { useRunSignedIn } from '../useRunSignedIn';
import { useShowToast } from '../useToast';
import { useEnqueueWrites } from '../useWriteQueue';

/** Returns the function that asks for confirmation and then blocks the author of `content`. */
export function useBlockAuthor(
  targetType: NewBlock['targetType'],
  content: StandContent,
): () => Promise<void> {
  const { createUuid, dialogs } = useAdapters();
  const enqueueWrites = useEnqueueWrites();
  const runSignedIn = useRunSignedIn();
  const showToast = useShowToast();
  const authorName = content.authorName ?? 'this member';

  async function enqueueBlock(): Promise<void> {
    const block = { id: createUuid(), targetType, targetId: content.id };
    if (await enqueueWrites({ type: 'create_block', block, displayName: content.authorName })) {
      showToast({ message: `You blocked ${authorName}` });
    }
  }

  return async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Block ${authorName}?`,
      message:
        'You won’t see their photos or updates, and they won’t be told. You can unblock them in Profile.',
      confirmLabel: 'Block',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      runSignedIn(enqueueBlock);
    }
  };
}
