import type { Submission } from '@wayside/core';
import type { QueueEntry, Write } from '../../offline/writes';

/** A submission's progress, from the write queue to its decision. */
export type SubmissionStage = Submission['status'] | 'waiting' | 'draft' | 'held';

export const SUBMISSION_TYPE_LABELS: Record<Submission['submissionType'], string> = {
  stand: 'New stand',
  photo: 'Photo',
  claim: 'Ownership claim',
};

const EXPLANATIONS: Record<SubmissionStage, string | null> = {
  waiting: 'Saved on this phone. It will be sent automatically.',
  draft: 'The upload didn’t go through. The photo is saved on this phone.',
  pending: 'It will appear after checks.',
  held: 'A moderator will take a look.',
  approved: null,
  rejected: null,
  hidden: null,
  merged: 'This stand was already listed, so the two were combined.',
};

/** Returns the id of the submission that `write` creates, or null for any other write. */
export function getSubmissionId(write: Write): string | null {
  switch (write.type) {
    case 'create_stand':
      return write.stand.id;
    case 'upload_photo':
      return write.photo.id;
    case 'create_claim':
      return write.claim.id;
    default:
      return null;
  }
}

export function getSubmissionStage(
  { status, heldAt, submissionType }: Submission,
  unsentEntry: QueueEntry | undefined,
): SubmissionStage {
  if (status !== 'pending') {
    return status;
  }
  if (unsentEntry) {
    return unsentEntry.status;
  }
  // A claim has no automatic check; a moderator decides each one.
  return heldAt !== null || submissionType === 'claim' ? 'held' : 'pending';
}

export function explainSubmissionStage(
  stage: SubmissionStage,
  checkReason: string | null,
): string | null {
  const showsReason = stage === 'held' || stage === 'rejected';
  return (showsReason ? checkReason : null) ?? EXPLANATIONS[stage];
}
