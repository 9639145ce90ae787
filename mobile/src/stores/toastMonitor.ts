import { AccessibilityInfo } from 'react-native';
import type { InterfaceStore } from './interfaceStore';

const TOAST_DURATION_MS = 5000;
const ACTION_TOAST_DURATION_MS = 9000;

/** Announces each toast to screen readers and dismisses it, until the result is called. */
export function startToastMonitor(interfaceStore: InterfaceStore): () => void {
  let dismissalTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = interfaceStore.subscribe(({ toast }, previousState) => {
    if (toast && toast !== previousState.toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      clearTimeout(dismissalTimer);
      const durationMs = toast.actions ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
      dismissalTimer = setTimeout(() => interfaceStore.setState({ toast: null }), durationMs);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(dismissalTimer);
  };
}
