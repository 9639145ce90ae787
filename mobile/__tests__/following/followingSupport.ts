import { act, fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { AppState } from 'react-native';
import { buildSession, buildUpdate } from '../support/builders';
import { advanceClock, NOW } from '../support/fixedClock';
import { pressControl } from '../support/interactions';

export function buildFeedItem({ ageMinutes = 5, ...fields } = {}) {
  const publishedAt = subMinutes(NOW, ageMinutes).toISOString();
  return buildUpdate({
    standName: 'Birch Hollow Farm',
    publishedAt,
    createdAt: publishedAt,
    ...fields,
  });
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
  fireEvent.changeText(await screen.findByTestId('email-input'), session.user.email);
  await pressControl('send-code-button');
  fireEvent.changeText(await screen.findByTestId('code-input'), '123456');
  await advanceClock();
}
