import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildSession } from './builders';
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

export async function pressByTestId(testID) {
  fireEvent.press(await screen.findByTestId(testID));
  await advanceClock();
}

export async function returnToForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(async () => listener('background'));
  await act(async () => listener('active'));
  await advanceClock();
}

/** Completes the sign-in screen, which must be open. */
export async function completeSignIn(api) {
  const session = buildSession();
  api.setResponse('POST /auth/verify', session);
  api.setResponse('GET /me', session.user);
  await enterText('Email', session.user.email);
  await pressButton('Send code');
  await enterText('6-digit code', '123456');
}

export async function attachPhoto() {
  await pressButton('Choose from library');
  await pressButton('Use photo');
}

export async function scrollToEnd(testID) {
  fireEvent(screen.getByTestId(testID), 'endReached');
  await advanceClock();
}

export async function pullToRefresh(testID) {
  await act(async () => screen.getByTestId(testID).props.refreshControl.props.onRefresh());
  await advanceClock();
}

export async function setOnline(adapters, isOnline) {
  await act(async () => adapters.connectivity.setOnline(isOnline));
  await advanceClock();
}
