import { useCollection } from '../useViewerQuery';
import { useUnsentEntries } from '../useWriteQueue';

/** Whether the user has an undecided claim on the stand, on the device or on the server. */
export function useClaimStatus(standId: string): 'none' | 'queued' | 'pending' {
  const { data: submissions = [] } = useCollection('submissions');
  const queuedClaims = useUnsentEntries(
    (write) => write.type === 'create_claim' && write.stand.id === standId,
  );
  if (queuedClaims.length > 0) {
    return 'queued';
  }
  const hasPendingClaim = submissions.some(
    (submission) =>
      submission.submissionType === 'claim' &&
      submission.standId === standId &&
      submission.status === 'pending',
  );
  return hasPendingClaim ? 'pending' : 'none';
}
