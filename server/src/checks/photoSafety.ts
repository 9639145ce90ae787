import type { CheckResult } from './checkResult';

const HOLD_EXPLICIT_SCORE = 0.5;
const HOLD_SEXY_SCORE = 0.7;
const REJECT_EXPLICIT_SCORE = 0.98;

const REJECT_REASON = 'The photo appears to show adult content.';
const HOLD_REASON =
  'The safety check wasn’t sure about this photo, so a moderator will look at it.';

export type ModelName = 'MobileNetV2' | 'MobileNetV2Mid';

/** Class probabilities from one model, each between 0 and 1. */
export interface PhotoScores {
  porn: number;
  hentai: number;
  sexy: number;
}

function getExplicitScore({ porn, hentai }: PhotoScores): number {
  return porn + hentai;
}

function hasRejectionScore(scores: PhotoScores): boolean {
  return getExplicitScore(scores) >= REJECT_EXPLICIT_SCORE;
}

/**
 * A rejection needs both models, because one alone can score produce as explicit.
 * `secondScores` is null when the second model was not run.
 */
export function checkPhotoScores(
  firstScores: PhotoScores,
  secondScores: PhotoScores | null,
): CheckResult {
  if (hasRejectionScore(firstScores) && secondScores && hasRejectionScore(secondScores)) {
    return { verdict: 'reject', reason: REJECT_REASON };
  }
  if (getExplicitScore(firstScores) >= HOLD_EXPLICIT_SCORE || firstScores.sexy >= HOLD_SEXY_SCORE) {
    return { verdict: 'hold', reason: HOLD_REASON };
  }
  return { verdict: 'approve' };
}

/** Runs the second model only when its scores can change the verdict. */
export async function checkPhotoWithClassifier(
  classifyPhoto: (modelName: ModelName) => Promise<PhotoScores>,
): Promise<CheckResult> {
  const firstScores = await classifyPhoto('MobileNetV2');
  const secondScores = hasRejectionScore(firstScores)
    ? await classifyPhoto('MobileNetV2Mid')
    : null;
  return checkPhotoScores(firstScores, secondScores);
}
