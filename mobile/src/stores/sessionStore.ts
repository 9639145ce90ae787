import type { Session, User } from '@wayside/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../adapters';

const SESSION_KEY = 'session';
export const GUEST_VIEWER_ID = 'guest';

/** A `user` without a `token` has an expired session: their cache and queue wait for a sign-in. */
interface StoredSession {
  user: User | null;
  token: string | null;
}

export interface SessionState extends StoredSession {
  startSession: (session: Session) => Promise<void>;
  endSession: () => Promise<void>;
  /** Ignored unless `user` is still the current user. */
  updateUser: (user: User) => Promise<void>;
  /** Ignored unless `token` is still the current token. */
  expireToken: (token: string) => void;
}

export type SessionStore = StoreApi<SessionState>;

const GUEST_SESSION: StoredSession = { user: null, token: null };

export function getViewerId({ user }: StoredSession): string {
  return user?.id ?? GUEST_VIEWER_ID;
}

async function readSession(secureStorage: KeyValueStorage): Promise<StoredSession> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? GUEST_SESSION : (JSON.parse(json) as StoredSession);
}

export async function loadSessionStore(secureStorage: KeyValueStorage): Promise<SessionStore> {
  // The keychain can be unreadable, as after a restore to another device. A sign-in replaces it.
  const storedSession = await readSession(secureStorage).catch(() => GUEST_SESSION);

  return createStore<SessionState>((set, get) => ({
    ...storedSession,

    async startSession(session) {
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      set(session);
    },

    async endSession() {
      set(GUEST_SESSION);
      await secureStorage.removeItem(SESSION_KEY);
    },

    async updateUser(user) {
      if (get().user?.id === user.id) {
        set({ user });
        await secureStorage.setItem(SESSION_KEY, JSON.stringify({ user, token: get().token }));
      }
    },

    expireToken(token) {
      if (get().token === token) {
        set({ token: null });
      }
    },
  }));
}
