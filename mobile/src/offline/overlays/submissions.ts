import type { StandSummary, Submission } from '@wayside/core';
import type { QueueEntry, StandReference } from '../writes';
import { prependIfAbsent, removeById } from './collections';

function buildSubmission(
  submissionType: Submission['submissionType'],
  id: string,
  stand: StandReference,
  createdAt: string,
): Submission {
  return {
    submissionType,
    id,
    standId: stand.id,
    standName: stand.name,
    status: 'pending',
    heldAt: null,
    checkReason: null,
    thumbnailUrl: null,
    pendingStand: null,
    createdAt,
  };
}

export function applyWriteToSubmissions(
  submissions: Submission[],
  { write, queuedAt }: QueueEntry,
): Submission[] {
  switch (write.type) {
    case 'create_stand': {
      const { id, name, lat, lng, categories, hours = null } = write.stand;
      const pendingStand: StandSummary = {
        id,
        name,
        lat,
        lng,
        categories,
        hours,
        seasonStart: null,
        seasonEnd: null,
        updatedAt: queuedAt,
        lastUpdateAt: null,
      };
      const submission = buildSubmission('stand', id, write.stand, queuedAt);
      return prependIfAbsent(submissions, { ...submission, pendingStand });
    }
    case 'upload_photo':
      return prependIfAbsent(
        submissions,
        buildSubmission('photo', write.photo.id, write.stand, queuedAt),
      );
    case 'create_claim':
      return prependIfAbsent(
        submissions,
        buildSubmission('claim', write.claim.id, write.stand, queuedAt),
      );
    case 'delete_photo':
      return removeById(submissions, write.photoId);
    default:
      return submissions;
  }
}
