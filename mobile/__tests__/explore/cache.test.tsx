import { screen } from '@testing-library/react-native';
import { buildPage, buildStand, BURLINGTON } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { DEFAULT_POSITION } from '../support/fakeAdapters';
import { dropConnection, withholdResponse } from '../support/fakeApi';
import { pressByTestId, setOnline } from '../support/interactions';
import {
  EGG_STAND,
  getMarkerLabels,
  HONEY_STAND,
  panMap,
  pressAndSettle,
  renderExplore,
  settleRequests,
  toggleChip,
} from './renderExplore';

const BOTH_NAMES = [EGG_STAND.name, HONEY_STAND.name];

test('shows cached stands at start, before a response or a position arrives', async () => {
  const { adapters, unmount } = await renderExplore();
  unmount();

  await renderExplore({
    adapters,
    position: createDeferred().promise,
    responses: { 'GET /stands': withholdResponse },
  });

  expect(getMarkerLabels()).toEqual(BOTH_NAMES);
});

test('refreshes the area when the user returns to the tab', async () => {
  const { api } = await renderExplore({ stands: [] });
  await pressByTestId('plan-tab');
  await settleRequests();
  api.setResponse('GET /stands', buildPage([EGG_STAND]));

  await pressByTestId('explore-tab');
  await settleRequests();

  expect(getMarkerLabels()).toEqual([EGG_STAND.name]);
});

describe('offline', () => {
  test('shows the cached stands of the area, whichever request fetched them', async () => {
    const { adapters, api } = await renderExplore({ stands: [EGG_STAND] });
    api.setResponse('GET /stands', buildPage([buildStand({ name: 'Lakeside', ...BURLINGTON })]));
    await panMap(BURLINGTON);
    await setOnline(adapters, false);

    await panMap(DEFAULT_POSITION, 100_000);

    expect(getMarkerLabels()).toEqual([EGG_STAND.name, 'Lakeside']);
  });

  test('does not claim that an uncached area has no stands', async () => {
    const { adapters } = await renderExplore();
    await setOnline(adapters, false);

    await panMap(BURLINGTON);

    expect(screen.getByText('No stands saved for this area')).toBeOnTheScreen();
  });
});

describe('after a failed request', () => {
  test('shows the cached stands with a warning', async () => {
    const { api } = await renderExplore();
    api.setResponse('GET /stands', dropConnection);

    await panMap(HONEY_STAND);

    expect(getMarkerLabels()).toEqual(BOTH_NAMES);
    expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
  });

  test('loads the area on "Try again"', async () => {
    const { api } = await renderExplore({ responses: { 'GET /stands': dropConnection } });
    api.setResponse('GET /stands', buildPage([EGG_STAND]));

    await pressAndSettle('Try again');

    expect(getMarkerLabels()).toEqual([EGG_STAND.name]);
  });
});

describe('a stand that a response lacks', () => {
  async function showFirstAreaOffline(adapters) {
    await setOnline(adapters, false);
    await panMap(DEFAULT_POSITION);
  }

  test('is evicted when the response is complete and unfiltered', async () => {
    const { adapters, api } = await renderExplore();
    api.setResponse('GET /stands', buildPage([EGG_STAND]));

    await panMap(HONEY_STAND);
    await showFirstAreaOffline(adapters);

    expect(getMarkerLabels()).toEqual([EGG_STAND.name]);
  });

  test('is kept when the response has a next page', async () => {
    const { adapters, api } = await renderExplore();
    api.setResponse('GET /stands', buildPage([EGG_STAND], 'next'));

    await panMap(HONEY_STAND);
    await showFirstAreaOffline(adapters);

    expect(getMarkerLabels()).toEqual(BOTH_NAMES);
  });

  test('is kept when the response is filtered', async () => {
    const { adapters, api } = await renderExplore();
    api.setResponse('GET /stands', buildPage([EGG_STAND]));

    await toggleChip('Eggs');
    await showFirstAreaOffline(adapters);
    await toggleChip('Eggs');

    expect(getMarkerLabels()).toEqual(BOTH_NAMES);
  });
});
