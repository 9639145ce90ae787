import { screen } from '@testing-library/react-native';
import { getQueueKey } from '../../src/offline/storageKeys';
import { buildPage, buildStandDetail, buildUser } from '../support/builders';
import { createFakeApi, withholdResponse } from '../support/fakeApi';
import { completeSignIn, pressByTestId, setOnline } from '../support/interactions';
import { renderStand } from '../support/renderScreen';

const stand = buildStandDetail();

async function renderWithFavorites({ user = buildUser(), favoritesResponse = buildPage() } = {}) {
  const api = createFakeApi();
  api.setResponse('GET /favorites', favoritesResponse);
  const app = await renderStand(stand, { api, user });
  return { ...app, user };
}

test.each([
  ['save-toggle', /Saved/],
  ['follow-toggle', /Following/],
])('%s changes its label offline', async (testID, expectedLabel) => {
  const { adapters } = await renderWithFavorites();
  await setOnline(adapters, false);

  await pressByTestId(testID);

  expect(screen.getByTestId(testID)).toHaveTextContent(expectedLabel);
});

test('Save responds although the favorites were never loaded', async () => {
  const { adapters } = await renderWithFavorites({ favoritesResponse: withholdResponse });
  await setOnline(adapters, false);

  await pressByTestId('save-toggle');

  expect(screen.getByTestId('save-toggle')).toHaveTextContent(/Saved/);
});

test('Saved removes the favorite', async () => {
  const { api } = await renderWithFavorites({ favoritesResponse: buildPage([stand]) });

  await pressByTestId('save-toggle');

  expect(api.getRequests(`DELETE /favorites/${stand.id}`)).toHaveLength(1);
});

test('Save queues no detail field', async () => {
  const { adapters, user } = await renderWithFavorites();
  await setOnline(adapters, false);

  await pressByTestId('save-toggle');

  const storedQueue = await adapters.keyValueStorage.getItem(getQueueKey(user.id));
  expect(storedQueue).toContain(stand.name);
  expect(storedQueue).not.toContain(stand.address);
});

test('the Save of a guest is an add after sign-in, also for an existing favorite', async () => {
  const { api } = await renderWithFavorites({ user: null, favoritesResponse: buildPage([stand]) });
  await pressByTestId('save-toggle');

  await completeSignIn(api);

  expect(api.getRequests(`PUT /favorites/${stand.id}`)).toHaveLength(1);
});

describe('the notification offer', () => {
  test('says that notifications arrive by email', async () => {
    const { adapters } = await renderWithFavorites();

    await pressByTestId('follow-toggle');

    expect(adapters.dialogs.requestConfirmation.mock.lastCall[0].message).toContain('by email');
  });

  test('turns notifications on when it is accepted', async () => {
    const { api } = await renderWithFavorites();

    await pressByTestId('follow-toggle');

    expect(api.getRequests('PATCH /me')[0].body).toEqual({ notifyUpdates: true });
  });

  test('leaves notifications off when it is declined', async () => {
    const { adapters, api } = await renderWithFavorites();
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressByTestId('follow-toggle');

    expect(api.getRequests('PATCH /me')).toEqual([]);
  });

  test('is not repeated at the second Follow', async () => {
    const { adapters } = await renderWithFavorites();
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    await setOnline(adapters, false);
    await pressByTestId('follow-toggle');
    await pressByTestId('follow-toggle');

    await pressByTestId('follow-toggle');

    expect(adapters.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  test('is skipped when notifications are on', async () => {
    const { adapters } = await renderWithFavorites({ user: buildUser({ notifyUpdates: true }) });

    await pressByTestId('follow-toggle');

    expect(adapters.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});
