export interface Timeout {
  signal: AbortSignal;
  abortNow: () => void;
  restartTimer: () => void;
  clearTimer: () => void;
}

/** Aborts `signal` after `timeoutMs` without a call to `restartTimer`. */
export function startTimeout(timeoutMs: number): Timeout {
  const controller = new AbortController();
  const abortNow = (): void => controller.abort();
  let timer = setTimeout(abortNow, timeoutMs);
  return {
    signal: controller.signal,
    abortNow,
    restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortNow, timeoutMs);
    },
    clearTimer: () => clearTimeout(timer),
  };
}
