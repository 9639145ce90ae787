import { screen } from '@testing-library/react-native';
import { buildPage, buildStandDetail, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { pressButton, pressByTestId, setOnline } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const stands = [buildStandDetail({ name: 'Alder' }), buildStandDetail({ name: 'Birch' })];

/** Loads the list and then goes offline, so that writes stay queued. */
async function renderOfflineList(screenName, listedStands = stands) {
  const api = createFakeApi();
  api.setResponse('GET /favorites', buildPage(listedStands));
  api.setResponse('GET /follows', buildPage(listedStands));
  listedStands.forEach((stand) => api.setResponse(`GET /stands/${stand.id}`, stand));
  const { adapters } = await renderScreen(screenName, { api, user: buildUser() });
  await setOnline(adapters, false);
}

// A host element gets a new props object whenever the component that creates it renders.
function getRowProps(standName) {
  return screen.getByText(standName, { includeHiddenElements: true }).props;
}

describe.each([
  ['Favorites', 'Remove', 'No favorites yet'],
  ['FollowedStands', 'Unfollow', 'You don’t follow any stands'],
])('%s', (screenName, removeLabel, emptyText) => {
  test('shows its empty state', async () => {
    await renderOfflineList(screenName, []);

    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });

  test('removes a stand offline', async () => {
    await renderOfflineList(screenName);

    await pressButton(`${removeLabel} Alder`);

    expect(screen.getByTestId('stand-list-card')).toHaveTextContent(/Birch/);
  });

  test('restores a removed stand with Undo', async () => {
    await renderOfflineList(screenName);
    await pressButton(`${removeLabel} Alder`);

    await pressButton('Undo');

    expect(screen.getByText('Alder')).toBeOnTheScreen();
  });
});

test('removing a favorite re-renders no other row', async () => {
  await renderOfflineList('Favorites');
  const rowProps = getRowProps('Birch');

  await pressButton('Remove Alder');

  expect(getRowProps('Birch')).toBe(rowProps);
});

test('Save re-renders no other row of Favorites', async () => {
  await renderOfflineList('Favorites');
  await pressButton(/^Alder/);
  await pressByTestId('save-toggle');
  const rowProps = getRowProps('Birch');

  await pressByTestId('save-toggle');

  expect(screen.getAllByTestId('stand-list-card', { includeHiddenElements: true })).toHaveLength(2);
  expect(getRowProps('Birch')).toBe(rowProps);
});
