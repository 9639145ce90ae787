import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBoundsSpan } from '@wayside/core';
import { DeviceEventEmitter } from 'react-native';
import {
  buildCluster,
  buildPage,
  buildStand,
  buildStandDetail,
  BURLINGTON,
} from '../support/builders';
import { createDeferred } from '../support/deferred';
import { describePlatform } from '../support/describePlatform';
import { createFakeAdapters, DEFAULT_POSITION } from '../support/fakeAdapters';
import { withholdResponse } from '../support/fakeApi';
import { FakeMapMarker } from '../support/fakes/map';
import {
  EGG_STAND,
  getMap,
  getMapCenter,
  getMarkerLabels,
  getSheet,
  HONEY_STAND,
  panMap,
  pressAndSettle,
  renderExplore,
  settleRequests,
} from './renderExplore';

const NEARBY_CENTER = { ...DEFAULT_POSITION, lng: DEFAULT_POSITION.lng + 0.02 };
const DENSE_AREA_RESPONSES = {
  'GET /stands': buildPage([EGG_STAND], 'next'),
  'GET /stands/clusters': buildPage([buildCluster(240)]),
};

describe('panning', () => {
  test('sends one list request', async () => {
    const { api } = await renderExplore();
    const requestCount = api.getRequests('GET /stands').length;

    await panMap(NEARBY_CENTER);

    expect(api.getRequests('GET /stands')).toHaveLength(requestCount + 1);
  });

  test('keeps the pins while the new area loads', async () => {
    const { api } = await renderExplore();
    api.setResponse('GET /stands', withholdResponse);

    await panMap(NEARBY_CENTER);

    expect(getMarkerLabels()).toEqual([EGG_STAND.name, HONEY_STAND.name]);
  });

  test('keeps the clusters while the new area loads', async () => {
    const { api } = await renderExplore({ responses: DENSE_AREA_RESPONSES });
    await screen.findByLabelText('240 stands');
    api.setResponse('GET /stands/clusters', withholdResponse);

    await panMap(NEARBY_CENTER);

    expect(getMarkerLabels()).toEqual(['240 stands']);
  });

  test('ignores a response that arrives after a newer one', async () => {
    const { api } = await renderExplore();
    const lateResponse = createDeferred();
    api.setResponse('GET /stands', () => lateResponse.promise);
    await panMap(NEARBY_CENTER);
    api.setResponse('GET /stands', buildPage([buildStand({ name: 'Lakeside', ...BURLINGTON })]));
    await panMap(BURLINGTON);

    lateResponse.resolve(buildPage([EGG_STAND]));
    await settleRequests();

    expect(getMarkerLabels()).toEqual(['Lakeside']);
  });
});

describe('markers', () => {
  test('requests no clusters for an area that fits one page', async () => {
    const { api } = await renderExplore();

    expect(api.getRequests('GET /stands/clusters')).toEqual([]);
  });

  test('zooms in on a pressed cluster', async () => {
    await renderExplore({ responses: DENSE_AREA_RESPONSES });
    await screen.findByLabelText('240 stands');
    const { lngSpan } = getBoundsSpan(getMap().props.bounds);

    await pressAndSettle('240 stands');

    expect(getBoundsSpan(getMap().props.bounds).lngSpan).toBeLessThan(lngSpan / 2);
  });

  test('opens the list for a cluster at the closest zoom level', async () => {
    await renderExplore({ responses: DENSE_AREA_RESPONSES });
    await panMap(DEFAULT_POSITION, 50);

    await pressAndSettle('240 stands');

    expect(screen.getByTestId('stand-count')).toHaveTextContent('240 stands in this area');
  });

  test('separates overlapping pins when their group is pressed', async () => {
    const neighbor = buildStand({ name: 'Next Door', lat: EGG_STAND.lat + 0.001 });
    await renderExplore({ stands: [EGG_STAND, neighbor] });

    await pressAndSettle('2 stands');

    expect(getMarkerLabels()).toEqual([EGG_STAND.name, neighbor.name]);
  });

  test('mounts at most 200 markers', async () => {
    const stands = Array.from({ length: 225 }, (_, index) =>
      buildStand({
        lat: DEFAULT_POSITION.lat + (Math.floor(index / 15) - 7) * 0.0075,
        lng: DEFAULT_POSITION.lng + ((index % 15) - 7) * 0.0105,
      }),
    );

    await renderExplore({ stands });

    expect(screen.getAllByTestId(/-marker$/).length).toBeLessThanOrEqual(200);
  });

  test('re-renders two markers when the selection moves to another pin', async () => {
    const adapters = { ...createFakeAdapters(), MapMarker: jest.fn(FakeMapMarker) };
    const otherStand = buildStand({ lng: DEFAULT_POSITION.lng - 0.04 });
    await renderExplore({ adapters, stands: [EGG_STAND, HONEY_STAND, otherStand] });
    await pressAndSettle(EGG_STAND.name);
    adapters.MapMarker.mockClear();

    await pressAndSettle(HONEY_STAND.name);

    expect(adapters.MapMarker).toHaveBeenCalledTimes(2);
  });
});

describe('summary sheet', () => {
  test('opens directions to the selected stand', async () => {
    const { adapters } = await renderExplore();
    await pressAndSettle(HONEY_STAND.name);

    await pressAndSettle('Directions');

    expect(adapters.externalLinks.openDirections).toHaveBeenCalledWith(HONEY_STAND);
  });

  test('opens Stand Detail', async () => {
    await renderExplore({ responses: { 'GET /stands/:id': buildStandDetail(EGG_STAND) } });
    await pressAndSettle(EGG_STAND.name);

    await pressAndSettle('Details');

    expect(screen.getByTestId('stand-detail')).toHaveTextContent(/Hilltop Eggs/);
  });

  test('reaches each stand at one coordinate', async () => {
    await renderExplore({ stands: [EGG_STAND, buildStand({ name: 'Shared Shed' })] });
    await pressAndSettle('2 stands');

    await pressAndSettle('Next stand');

    expect(getSheet().getByText('Shared Shed')).toBeOnTheScreen();
  });

  test('pans a selected pin out from under the sheet', async () => {
    const stand = buildStand({ lat: DEFAULT_POSITION.lat - 0.04 });
    await renderExplore({ stands: [stand] });

    await pressAndSettle(stand.name);

    expect(getMapCenter().lat).toBeLessThan(stand.lat);
  });

  test('stays open when clusters replace the other pins', async () => {
    const { api } = await renderExplore();
    await pressAndSettle(EGG_STAND.name);
    api.setResponse('GET /stands', buildPage([EGG_STAND], 'next'));

    await panMap(NEARBY_CENTER);

    expect(getSheet().getByText(EGG_STAND.name)).toBeOnTheScreen();
  });

  test('closes when the map is pressed', async () => {
    await renderExplore();
    await pressAndSettle(EGG_STAND.name);

    fireEvent.press(getMap(), DEFAULT_POSITION);

    expect(screen.queryByTestId('summary-sheet')).toBeNull();
  });

  test('closes when its stand leaves the map', async () => {
    await renderExplore();
    await pressAndSettle(EGG_STAND.name);

    await panMap(BURLINGTON);

    expect(screen.queryByTestId('summary-sheet')).toBeNull();
  });

  describePlatform('android', () => {
    test('closes on the back button', async () => {
      await renderExplore();
      await pressAndSettle(EGG_STAND.name);

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByTestId('summary-sheet')).toBeNull();
    });
  });
});
