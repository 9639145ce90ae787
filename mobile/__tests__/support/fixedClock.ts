import { act } from '@testing-library/react-native';

/** Saturday, 10 AM local time. */
export const NOW = new Date(2027, 5, 5, 10, 0);
export const TODAY = '2027-06-05';

/** Runs each test of the file on fake timers that start at `NOW`. */
export function setUpFixedClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function advanceClock(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
