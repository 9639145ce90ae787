import { act, fireEvent, screen } from '@testing-library/react-native';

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

/** Presses the button and runs the work that it starts. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceClock();
}

/** Like `pressButton`, for a control of any role. */
export async function pressControl(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  await advanceClock();
}
