import { useAdapters } from '../../context/ServicesContext';
import type { StandReference } from '../../offline/writes';
import type { PickedPhoto } from '../../utils/pickedPhoto';
import { useEnqueueWithPhoto } from '../useEnqueueWithPhoto';
import { useSubmissionToast } from '../useSubmissionToast';

type PostUpdate = (text: string, photo?: PickedPhoto | null) => Promise<boolean>;

/** Returns the function that queues an update of the stand. It resolves to true on success. */
export function usePostUpdate({ id, name }: StandReference): PostUpdate {
  const { createUuid } = useAdapters();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const showSubmissionToast = useSubmissionToast();

  return async (text, photo = null) => {
    const stand = { id, name };
    const update = { id: createUuid(), text };
    const isQueued = await enqueueWithPhoto([{ type: 'create_update', stand, update }], photo, {
      stand,
      updateId: update.id,
    });
    if (isQueued) {
      showSubmissionToast();
    }
    return isQueued;
  };
}
