import { act } from '@testing-library/react-native';

/** The time at which every test starts: Saturday, 10 AM local time. */
export const NOW = new Date(2027, 5, 5, 10, 0);
export const TODAY = '2027-06-05';

/** Exceeds the retry delays of a read plus the throttle interval of the cache's persister. */
const CACHE_FLUSH_MS = 5000;

export function advanceClock(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs the retries of failed reads, and persists the query cache. */
export function flushQueryCache() {
  return advanceClock(CACHE_FLUSH_MS);
}
