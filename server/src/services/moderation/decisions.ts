import type { Database } from '../../db/database';
import { type ContentKey, type ContentState, lockContent } from '../../db/moderation/content';
import { type Decision, type DecisionSubject, insertDecision } from '../../db/moderation/decisions';
import type { Queryable } from '../../db/queryable';
import { ApiError, createNotFoundError } from '../../errors';

/** Built only for a caller whose moderator role has been checked. */
export interface ModerationContext {
  database: Database;
  moderatorId: string;
}

export type Verdict =
  { action: 'approve'; reason?: undefined } | { action: 'reject'; reason: string };

/** Applies and records a decision in one transaction of the privileged role. */
export function runDecision(
  { database, moderatorId }: ModerationContext,
  decision: Omit<Decision, 'moderatorId'>,
  applyDecision: (db: Queryable) => Promise<void>,
): Promise<void> {
  return database.runPrivileged(async (db) => {
    await insertDecision(db, { ...decision, moderatorId });
    await applyDecision(db);
  });
}

export function createAlreadyDecidedError(
  subject: DecisionSubject,
  expectedState: string,
): ApiError {
  return new ApiError('already_decided', `${subject.type} ${subject.id} is not ${expectedState}`);
}

export async function lockExistingContent(db: Queryable, key: ContentKey): Promise<ContentState> {
  const content = await lockContent(db, key);
  if (content === null) {
    throw createNotFoundError(key.type, key.id);
  }
  return content;
}
