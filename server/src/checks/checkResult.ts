/** `reason` is a sentence that the submitter reads. */
export type CheckResult = { verdict: 'approve' } | { verdict: 'hold' | 'reject'; reason: string };

/** Returns the first rejection, otherwise the first hold, otherwise an approval. */
export function combineCheckResults(results: CheckResult[]): CheckResult {
  return (
    results.find((result) => result.verdict === 'reject') ??
    results.find((result) => result.verdict === 'hold') ?? { verdict: 'approve' }
  );
}
