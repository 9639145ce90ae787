import { screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../src/lib/apiClient';
import { buildSession, buildUser } from '../support/builders';
import {
  buildErrorResponse,
  createFakeApi,
  dropConnection,
  withholdResponse,
} from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { enterText, pressButton, pressByRole, pressByTestId } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const EMAIL = 'robin@wayside.test';
const RETRY_TEXT = 'Couldn’t reach Wayside. Check your connection and try again.';

function renderAsGuest({ screenName = 'SignIn', account = buildUser() } = {}) {
  const api = createFakeApi();
  api.setResponse('POST /auth/code', null);
  api.setResponse('POST /auth/verify', buildSession(account));
  api.setResponse('GET /me', account);
  return renderScreen(screenName, { api });
}

async function requestCode(email = EMAIL) {
  await enterText('Email', email);
  await pressButton('Send code');
}

async function signIn(code = '123456') {
  await requestCode();
  await enterText('6-digit code', code);
}

describe('email step', () => {
  test('refuses a malformed email without a request', async () => {
    const { api } = await renderAsGuest();

    await requestCode('robin@wayside');

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  test('shows a spinner while the request is open', async () => {
    const { api } = await renderAsGuest();
    api.setResponse('POST /auth/code', withholdResponse);

    await requestCode();

    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  });

  test('shows the retry message after the timeout', async () => {
    const { api } = await renderAsGuest();
    api.setResponse('POST /auth/code', withholdResponse);
    await requestCode();

    await advanceClock(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(RETRY_TEXT)).toBeOnTheScreen();
  });

  test('continues when a retry succeeds', async () => {
    const { api } = await renderAsGuest();
    api.setResponse('POST /auth/code', dropConnection);
    await requestCode();
    api.setResponse('POST /auth/code', null);

    await pressButton('Try again');

    expect(await screen.findByText(`We sent a code to ${EMAIL}.`)).toBeOnTheScreen();
  });

  test.each([
    ['Privacy', '/privacy'],
    ['Community rules', '/community-rules'],
  ])('opens the %s page', async (name, path) => {
    const { adapters } = await renderAsGuest();

    await pressByRole('link', name);

    expect(adapters.externalLinks.openUrl).toHaveBeenCalledWith(adapters.apiBaseUrl + path);
  });

  test('prefills the email of an expired session', async () => {
    const api = createFakeApi();
    api.setResponse('GET /me', buildErrorResponse('unauthenticated'));
    await renderScreen('Profile', { api, user: buildUser({ email: EMAIL }) });

    await pressButton(/Sign in again/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('code step', () => {
  test('submits a pasted code without its space', async () => {
    const { api } = await renderAsGuest();

    await signIn('123 456');

    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: EMAIL, code: '123456' } },
    ]);
  });

  test('does not submit an incomplete code', async () => {
    const { api } = await renderAsGuest();

    await signIn('12345');

    expect(api.getRequests('POST /auth/verify')).toEqual([]);
  });

  test('shows "Code not valid." for a refused code', async () => {
    const { api } = await renderAsGuest();
    api.setResponse('POST /auth/verify', buildErrorResponse('invalid_code'));

    await signIn();

    expect(await screen.findByText('Code not valid.')).toBeOnTheScreen();
  });

  test('reports a session that cannot be stored', async () => {
    const { adapters } = await renderAsGuest();
    adapters.secureStorage.setItem.mockRejectedValue(new Error('storage is full'));

    await signIn();

    expect(await screen.findByText(/Couldn’t save this on your phone/)).toBeOnTheScreen();
  });

  test('resends the code', async () => {
    const { api } = await renderAsGuest();
    await requestCode();

    await pressButton('Resend code');

    expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
  });

  test('returns to the typed email', async () => {
    await renderAsGuest();
    await requestCode();

    await pressButton('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('after verification', () => {
  test('closes for a returning user', async () => {
    await renderAsGuest();

    await signIn();

    expect(await screen.findByTestId('identity-card')).toHaveTextContent(/Robin/);
  });

  test('saves the display name of a new user', async () => {
    const { api } = await renderAsGuest({ account: buildUser({ displayName: null }) });
    await signIn();

    await enterText('Display name', 'Juniper');
    await pressButton('Continue');

    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { displayName: 'Juniper' } }]);
  });

  test('continues the action that required sign-in', async () => {
    await renderAsGuest({ screenName: 'Explore' });
    await pressButton('Add stand');

    await signIn();

    expect(await screen.findByRole('heading', { name: 'Add a stand' })).toBeOnTheScreen();
  });

  test('does not continue the action of a cancelled sign-in', async () => {
    await renderAsGuest({ screenName: 'Explore' });
    await pressButton('Add stand');
    await pressButton('Close');
    await pressByTestId('profile-tab');
    await pressButton('Sign in');

    await signIn();

    expect(await screen.findByTestId('identity-card')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Add a stand' })).toBeNull();
  });
});
