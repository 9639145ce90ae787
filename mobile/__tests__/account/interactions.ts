import { fireEvent, screen } from '@testing-library/react-native';
import { advanceClock } from '../support/fixedClock';

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceClock();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceClock();
}
