import type { User, UserPatch } from '@wayside/core';
import { updateUser } from '../db/users';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../errors';
import { assertTextAllowed } from './textPolicy';

export async function updateProfile(
  { database, pushService }: Dependencies,
  userId: string,
  patch: UserPatch,
): Promise<User> {
  assertTextAllowed([patch.displayName]);
  const user = await database.runAsUser(userId, (db) => updateUser(db, userId, patch));
  if (user === null) {
    throw createNotFoundError('user', userId);
  }
  if (patch.pushToken) {
    await pushService.register(patch.pushToken);
  }
  return user;
}
