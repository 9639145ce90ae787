import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { getViewerId, type SessionState } from '../stores/sessionStore';

export function useSession<Selection>(selector: (session: SessionState) => Selection): Selection {
  return useStore(useServices().sessionStore, selector);
}

export function useViewerId(): string {
  return useSession(getViewerId);
}

/** True when the API has refused the user's token, so that their writes wait for a sign-in. */
export function useIsSessionExpired(): boolean {
  return useSession(({ user, token }) => user !== null && token === null);
}
