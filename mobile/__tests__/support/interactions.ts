import { fireEvent, screen } from '@testing-library/react-native';
import { advanceClock } from './fixedClock';

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceClock();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceClock();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function pressControl(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  await advanceClock();
}
