import {
  clearSuspension,
  lockSuspensionState,
  setSuspension,
} from '../../db/moderation/suspensions';
import type { Queryable } from '../../db/queryable';
import { ApiError, createNotFoundError } from '../../errors';
import { createAlreadyDecidedError, type ModerationContext, runDecision } from './decisions';

async function lockExistingUser(db: Queryable, userId: string): Promise<{ isSuspended: boolean }> {
  const user = await lockSuspensionState(db, userId);
  if (user === null) {
    throw createNotFoundError('user', userId);
  }
  return user;
}

export async function suspendUser(
  context: ModerationContext,
  userId: string,
  reason: string,
): Promise<void> {
  if (userId === context.moderatorId) {
    throw new ApiError('forbidden', `moderator ${userId} cannot suspend their own account`);
  }
  const subject = { type: 'user', id: userId } as const;
  await runDecision(context, { subject, action: 'suspend', reason }, async (db) => {
    const user = await lockExistingUser(db, userId);
    if (user.isSuspended) {
      throw createAlreadyDecidedError(subject, 'active');
    }
    await setSuspension(db, userId, reason);
  });
}

export function reinstateUser(context: ModerationContext, userId: string): Promise<void> {
  const subject = { type: 'user', id: userId } as const;
  return runDecision(context, { subject, action: 'reinstate' }, async (db) => {
    const user = await lockExistingUser(db, userId);
    if (!user.isSuspended) {
      throw createAlreadyDecidedError(subject, 'suspended');
    }
    await clearSuspension(db, userId);
  });
}
