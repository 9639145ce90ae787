import { RequestError } from '../lib/requestError';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

export interface SendLoop {
  /** Starts the next attempt, unless one is running or the loop is waiting after a failure. */
  sendNext: () => void;
  /** Ends a backoff early. A wait that `Retry-After` requested continues. */
  skipBackoff: () => void;
  stopLoop: () => void;
}

/**
 * Runs attempts one at a time, with exponential backoff after one rejects. `startAttempt` returns
 * null when there is nothing to send.
 */
export function createSendLoop(startAttempt: () => Promise<void> | null): SendLoop {
  let state: 'idle' | 'sending' | 'backoff' | 'retry_after' = 'idle';
  let isStopped = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendNext(): void {
    if (state !== 'idle' || isStopped) {
      return;
    }
    state = 'sending';
    const attempt = startAttempt();
    if (attempt) {
      attempt.then(handleSuccess, handleFailure);
    } else {
      state = 'idle';
    }
  }

  function resumeLoop(): void {
    clearTimeout(timer);
    state = 'idle';
    sendNext();
  }

  function handleSuccess(): void {
    backoffMs = INITIAL_BACKOFF_MS;
    resumeLoop();
  }

  function handleFailure(error: unknown): void {
    if (isStopped) {
      return;
    }
    const retryAfterMs = error instanceof RequestError ? (error.retryAfterMs ?? 0) : 0;
    state = retryAfterMs > 0 ? 'retry_after' : 'backoff';
    timer = setTimeout(resumeLoop, Math.max(backoffMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS)));
    backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
  }

  return {
    sendNext,
    skipBackoff() {
      if (state === 'backoff') {
        resumeLoop();
      }
    },
    stopLoop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
