import type { User } from '@wayside/core';
import { useMemo } from 'react';
import type { QueueEntry } from '../offline/writes';
import { applyPatch } from '../utils/patch';
import { useSession } from './useSession';
import { useUnsentEntries } from './useWriteQueue';

function applyWriteToUser(user: User, { write }: QueueEntry): User {
  return write.type === 'patch_user' ? applyPatch(user, write.patch) : user;
}

/** The signed-in user with their unsent profile changes, or null for a guest. */
export function useCurrentUser(): User | null {
  const user = useSession((session) => session.user);
  const entries = useUnsentEntries((write) => write.type === 'patch_user');
  return useMemo(() => user && entries.reduce(applyWriteToUser, user), [user, entries]);
}
