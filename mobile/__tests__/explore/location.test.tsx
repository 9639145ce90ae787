import { fireEvent, screen } from '@testing-library/react-native';
import { COLORS_BY_SCHEME } from '../../src/styles/theme';
import { COUNTRY_BOUNDS } from '../../src/utils/mapBounds';
import { buildGeocodeResult, buildPage, BURLINGTON } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { DEFAULT_POSITION } from '../support/fakeAdapters';
import {
  getLastListQuery,
  getMap,
  getMapCenter,
  panMap,
  pressAndSettle,
  renderExplore,
  settleRequests,
  submitSearch,
} from './renderExplore';

const GRANTED = { status: 'granted', coordinates: DEFAULT_POSITION };

test('opens around the user', async () => {
  await renderExplore();

  expect(getMapCenter()).toEqual(DEFAULT_POSITION);
});

test('recenters on a new position', async () => {
  const { adapters } = await renderExplore();
  adapters.location.requestPosition.mockResolvedValue({ ...GRANTED, coordinates: BURLINGTON });

  await pressAndSettle('Show my location');

  expect(getMapCenter()).toEqual(BURLINGTON);
});

test('recenters on the known position without waiting for a new one', async () => {
  const { adapters } = await renderExplore();
  adapters.location.requestPosition.mockReturnValue(createDeferred().promise);
  await panMap(BURLINGTON);

  await pressAndSettle('Show my location');

  expect(getMapCenter()).toEqual(DEFAULT_POSITION);
});

test('does not follow a late position after the user has panned', async () => {
  const position = createDeferred();
  await renderExplore({ position: position.promise });
  await panMap(BURLINGTON);

  position.resolve(GRANTED);
  await settleRequests();

  expect(getMapCenter()).toEqual(BURLINGTON);
});

test('follows a late position after the map has only changed height', async () => {
  const position = createDeferred();
  await renderExplore({ position: position.promise });
  const [west, south, east, north] = COUNTRY_BOUNDS;
  fireEvent(getMap(), 'boundsChange', [west, south + 1, east, north - 1]);

  position.resolve(GRANTED);
  await settleRequests();

  expect(getMapCenter()).toEqual(DEFAULT_POSITION);
});

test.each([
  { status: 'denied', area: 'last searched place', expectedCenter: BURLINGTON },
  { status: 'unavailable', area: 'last viewed area', expectedCenter: DEFAULT_POSITION },
])(
  'opens on the $area after a restart with location $status',
  async ({ status, expectedCenter }) => {
    const responses = { 'GET /geocode': buildPage([buildGeocodeResult('Burlington, VT')]) };
    const { adapters, unmount } = await renderExplore({ position: { status }, responses });
    await submitSearch('burlington');
    await panMap(DEFAULT_POSITION);
    unmount();

    await renderExplore({ adapters });

    expect(getMapCenter()).toEqual(expectedCenter);
  },
);

describe.each(['denied', 'unavailable'])('with location %s', (status) => {
  const position = { status };

  test('shows the country', async () => {
    await renderExplore({ position });

    expect(getMap().props.bounds).toEqual(COUNTRY_BOUNDS);
  });

  test('shows no distances', async () => {
    await renderExplore({ position });

    await pressAndSettle('Show list');

    expect(screen.getAllByTestId('stand-card')).toHaveLength(2);
    expect(screen.queryByTestId('stand-distance')).toBeNull();
  });

  test('orders stands from the map center', async () => {
    const { api } = await renderExplore({ position });

    await panMap(BURLINGTON);

    expect(Number(getLastListQuery(api).lng)).toBeCloseTo(BURLINGTON.lng);
  });

  test('highlights the search bar', async () => {
    await renderExplore({ position });

    expect(screen.getByTestId('search-bar')).toHaveStyle({
      borderColor: COLORS_BY_SCHEME.light.accent,
    });
  });

  test('links to the settings on recenter', async () => {
    const { adapters } = await renderExplore({ position });
    await pressAndSettle('Show my location');

    await pressAndSettle('Settings');

    expect(adapters.externalLinks.openAppSettings).toHaveBeenCalled();
  });
});
