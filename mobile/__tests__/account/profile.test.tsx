import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { readQueueEntries } from '../../src/offline/queueStorage';
import { buildOwnedStand, buildPage, buildUser } from '../support/builders';
import { dropConnection } from '../support/fakeApi';
import { enterText, pressButton, pressByRole, setOnline } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

async function refocusProfile() {
  await pressButton('About');
  await pressButton('Back');
}

async function renderWithUnsentWrite(user = buildUser()) {
  const { adapters } = await renderScreen('Profile', { user });
  await setOnline(adapters, false);
  await pressByRole('switch', /Notifications/);
  return adapters;
}

test('offers a guest sign-in instead of the account rows', async () => {
  await renderScreen('Profile');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/My submissions|Delete account|Sign out/)).toBeNull();
});

test('shows a visitor no owner or moderator link', async () => {
  await renderScreen('Profile', { user: buildUser() });

  expect(screen.queryByText(/Owner dashboard|Moderator queue/)).toBeNull();
});

test('shows Owner dashboard on focus after a claim is approved', async () => {
  const { api } = await renderScreen('Profile', { user: buildUser() });
  api.setResponse('GET /me/stands', buildPage([buildOwnedStand()]));

  await refocusProfile();

  expect(await screen.findByText('Owner dashboard')).toBeOnTheScreen();
});

test('shows Moderator queue on focus after the role is granted', async () => {
  const user = buildUser();
  const { api } = await renderScreen('Profile', { user });
  api.setResponse('GET /me', { ...user, role: 'moderator' });

  await refocusProfile();

  expect(await screen.findByText('Moderator queue')).toBeOnTheScreen();
});

test('tells a suspended user about the suspension', async () => {
  await renderScreen('Profile', { user: buildUser({ isSuspended: true }) });

  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
});

test('sends notifyUpdates when the switch is pressed', async () => {
  const { api } = await renderScreen('Profile', { user: buildUser() });

  await pressByRole('switch', /Notifications/);

  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { notifyUpdates: true } }]);
});

test('shows a name that was edited offline', async () => {
  const { adapters } = await renderScreen('Profile', { user: buildUser() });
  await setOnline(adapters, false);

  await pressButton('Edit name');
  await enterText('Display name', 'Juniper');
  await pressButton('Save');

  expect(screen.getByTestId('identity-card')).toHaveTextContent(/Juniper/);
});

test.each(['Dark', 'Kilometers'])('keeps the %s preference after a restart', async (name) => {
  const { adapters, unmount } = await renderScreen('Profile');
  await pressByRole('radio', name);

  unmount();
  await renderScreen('Profile', { adapters });

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test.each([version, 'GeoNames', '© OpenStreetMap contributors'])('About shows %s', async (text) => {
  await renderScreen('About');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('sign-out', () => {
  test('revokes the session token', async () => {
    const { adapters, api } = await renderScreen('Profile', { user: buildUser() });
    const { token } = JSON.parse(adapters.secureStorage.items.get('session'));

    await pressButton('Sign out');

    expect(api.getRequests('DELETE /auth/session')).toMatchObject([
      { headers: { Authorization: `Bearer ${token}` } },
    ]);
  });

  test('deletes the stored session without a connection', async () => {
    const { adapters, api } = await renderScreen('Profile', { user: buildUser() });
    api.setResponse('DELETE /auth/session', dropConnection);

    await pressButton('Sign out');

    expect(adapters.secureStorage.items.size).toBe(0);
  });

  test('keeps the session when the confirmation is cancelled', async () => {
    const { adapters } = await renderScreen('Profile', { user: buildUser() });
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Sign out');

    expect(screen.getByTestId('identity-card')).toBeOnTheScreen();
  });

  test('warns about unsent writes', async () => {
    const adapters = await renderWithUnsentWrite();

    await pressButton('Sign out');

    expect(adapters.dialogs.requestConfirmation.mock.lastCall[0].message).toMatch(
      '1 unsent change',
    );
  });

  test('leaves unsent writes in the user’s stored queue', async () => {
    const user = buildUser();
    const adapters = await renderWithUnsentWrite(user);

    await pressButton('Sign out');

    expect(await readQueueEntries(adapters.keyValueStorage, user.id)).toHaveLength(1);
  });
});
