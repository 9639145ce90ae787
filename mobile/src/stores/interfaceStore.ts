import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  actions?: { label: string; onPress: () => unknown }[];
}

/** State that passes from one screen to the next. */
export interface InterfaceState {
  toast: Toast | null;
  /** The action that a guest started and that continues after sign-in. */
  actionAfterSignIn: (() => void) | null;
}

export type InterfaceStore = StoreApi<InterfaceState>;

export function createInterfaceStore(): InterfaceStore {
  return createStore<InterfaceState>(() => ({ toast: null, actionAfterSignIn: null }));
}
