import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildGeocodeResult,
  buildGoodsItem,
  buildPage,
  buildStand,
  buildStandDetail,
  BURLINGTON,
} from '../support/builders';
import { createDeferred } from '../support/deferred';
import { DEFAULT_POSITION } from '../support/fakeAdapters';
import { dropConnection, withholdResponse } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { setOnline } from '../support/interactions';
import {
  EGG_STAND,
  getLastListQuery,
  getMapCenter,
  getMarkerLabels,
  HONEY_STAND,
  panMap,
  pressAndSettle,
  renderExplore,
  settleRequests,
  submitSearch,
  typeSearch,
} from './renderExplore';

const responses = {
  'GET /search/suggestions': {
    goods: [{ name: 'Sweet corn' }],
    stands: [buildStand({ name: 'Corner Farm' })],
  },
  'GET /geocode': buildPage([buildGeocodeResult('Cornwall, VT')]),
};

describe('suggestions', () => {
  test('are grouped as goods, stands and places', async () => {
    await renderExplore({ responses });

    await typeSearch('corn');

    expect(screen.getByTestId('goods-suggestions')).toHaveTextContent(/Goods.*Sweet corn/);
    expect(screen.getByTestId('stands-suggestions')).toHaveTextContent(/Stands.*Corner Farm/);
    expect(screen.getByTestId('places-suggestions')).toHaveTextContent(/Places.*Cornwall, VT/);
  });

  test('are requested once for a burst of keystrokes', async () => {
    const { api } = await renderExplore();
    const input = screen.getByTestId('search-input');
    fireEvent(input, 'focus');

    for (const text of ['c', 'co', 'cor']) {
      fireEvent.changeText(input, text);
      await advanceClock(50);
    }
    await settleRequests();

    expect(api.getRequests('GET /geocode').map(({ query }) => query.q)).toEqual(['cor']);
  });

  test('move the map to a chosen place', async () => {
    await renderExplore({ responses });
    await typeSearch('corn');

    await pressAndSettle(/Cornwall, VT/);

    expect(getMapCenter()).toEqual(BURLINGTON);
  });

  test('search the area for chosen goods', async () => {
    const { api } = await renderExplore({ responses });
    await typeSearch('corn');

    await pressAndSettle(/Sweet corn/);

    expect(getLastListQuery(api).q).toBe('Sweet corn');
  });

  test('come from the cache when the request fails', async () => {
    await renderExplore({ responses: { 'GET /search/suggestions': dropConnection } });

    await typeSearch('thist');

    expect(screen.getByTestId('stands-suggestions')).toHaveTextContent(/Thistle Apiary/);
  });
});

test('ignores the response to a submitted search that the user has closed', async () => {
  const places = createDeferred();
  await renderExplore({ responses: { 'GET /geocode': () => places.promise } });
  await typeSearch('burlington');
  fireEvent(screen.getByTestId('search-input'), 'submitEditing');
  await pressAndSettle('Close search');

  places.resolve(buildPage([buildGeocodeResult('Burlington, VT')]));
  await settleRequests();

  expect(getMapCenter()).toEqual(DEFAULT_POSITION);
  expect(screen.getByTestId('search-input')).toHaveDisplayValue('');
});

test('removes the search text from the filter on clear', async () => {
  const { api } = await renderExplore();
  await submitSearch('honey');

  await pressAndSettle('Clear search');

  expect(getLastListQuery(api).q).toBeUndefined();
});

test('keeps the matches of a misspelled search during a pan', async () => {
  const { api } = await renderExplore({ stands: [HONEY_STAND] });
  await submitSearch('huney');
  api.setResponse('GET /stands', withholdResponse);

  await panMap(HONEY_STAND);

  expect(getMarkerLabels()).toEqual([HONEY_STAND.name]);
});

test('pans to a match that the header would cover', async () => {
  await renderExplore({ stands: [buildStand({ lat: DEFAULT_POSITION.lat + 0.05 })] });

  await submitSearch('eggs');

  expect(getMapCenter().lat).toBeGreaterThan(DEFAULT_POSITION.lat);
});

test('widens the area to the nearest match', async () => {
  await renderExplore({ stands: [buildStand({ name: 'Lakeside', ...BURLINGTON })] });
  await submitSearch('sweet corn');

  await pressAndSettle('Search a wider area');

  expect(await screen.findByLabelText('Lakeside')).toBeOnTheScreen();
});

test('shows an empty state when the wider area has no match', async () => {
  await renderExplore({ stands: [] });
  await submitSearch('durian');

  await pressAndSettle('Search a wider area');

  expect(screen.getByText('No stand on Wayside matches “durian” yet.')).toBeOnTheScreen();
});

test('matches the goods of cached stands while offline', async () => {
  const goods = [buildGoodsItem({ name: 'Heirloom tomatoes' })];
  const { adapters } = await renderExplore({
    responses: { 'GET /stands/:id': buildStandDetail({ ...EGG_STAND, goods }) },
  });
  await pressAndSettle(EGG_STAND.name);
  await pressAndSettle('Details');
  await pressAndSettle('Back');
  await setOnline(adapters, false);

  await submitSearch('tomato');

  expect(getMarkerLabels()).toEqual([EGG_STAND.name]);
});
