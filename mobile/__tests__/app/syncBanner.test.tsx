import { screen } from '@testing-library/react-native';
import { buildUser } from '../support/builders';
import { buildErrorResponse, createFakeApi } from '../support/fakeApi';
import { setOnline } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

test('shows no banner while online', async () => {
  await renderScreen('Profile');

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  expect(screen.queryByTestId('sync-banner')).toBeNull();
});

test('shows "Offline" when the connection is lost', async () => {
  const { adapters } = await renderScreen('Profile');

  await setOnline(adapters, false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('asks for a new sign-in when the API refuses the token', async () => {
  const api = createFakeApi();
  api.setResponse('GET /me', buildErrorResponse('unauthenticated'));

  await renderScreen('Profile', { api, user: buildUser() });

  expect(await screen.findByTestId('sync-banner')).toHaveTextContent(/Sign in again/);
});
