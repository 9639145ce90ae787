import { useRef } from 'react';

/**
 * Returns a function that runs `action` unless an earlier call is still running. A double tap can
 * arrive before the render that shows a button as busy.
 */
export function useSingleFlight(action: () => Promise<void>): () => Promise<void> {
  const isRunningRef = useRef(false);
  return async () => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action();
    } finally {
      isRunningRef.current = false;
    }
  };
}
