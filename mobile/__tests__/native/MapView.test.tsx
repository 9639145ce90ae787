import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GOOGLE_MAP_STYLES } from '../../src/adapters/native/googleMapStyles';
import { MapView } from '../../src/adapters/native/MapView';
import { describePlatform } from '../support/describePlatform';
import { mapMethods } from './mocks/reactNativeMaps';

jest.mock('react-native-maps', () => require('./mocks/reactNativeMaps'));

const COORDINATE = { latitude: 44, longitude: -72 };

function renderMap(props = {}) {
  const ref = createRef();
  render(
    <MapView
      ref={ref}
      initialBounds={[-73, 44, -71, 45]}
      colorScheme="light"
      testID="map"
      {...props}
    />,
  );
  return ref.current;
}

function emitMapEvent(eventName, nativeEvent = {}) {
  return fireEventAsync(screen.getByTestId('map'), eventName, { nativeEvent });
}

async function finishLoading() {
  await emitMapEvent('layout', { layout: { width: 390, height: 700 } });
  await emitMapEvent('mapReady');
}

function setVisibleBounds([west, south, east, north]) {
  mapMethods.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: south, longitude: west },
    northEast: { latitude: north, longitude: east },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setVisibleBounds([-73, 43, -71, 46]);
});

describe('onBoundsChange', () => {
  test('receives the visible area once the map is ready', async () => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });

    await finishLoading();

    expect(onBoundsChange.mock.calls).toEqual([[[-73, 43, -71, 46]]]);
  });

  test('is not called while the map has no size', async () => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });

    await emitMapEvent('mapReady');
    await emitMapEvent('regionChangeComplete');

    expect(onBoundsChange).not.toHaveBeenCalled();
  });

  test.each([
    {
      title: 'the new area after a camera move',
      visible: [-80, 40, -79, 41],
      expected: [-80, 40, -79, 41],
    },
    {
      title: 'west > east across the antimeridian',
      visible: [170, 50, -170, 55],
      expected: [170, 50, -170, 55],
    },
    {
      title: 'a wrapped longitude beyond 180',
      visible: [170, 50, 190, 55],
      expected: [170, 50, -170, 55],
    },
  ])('receives $title', async ({ visible, expected }) => {
    const onBoundsChange = jest.fn();
    renderMap({ onBoundsChange });
    await finishLoading();

    setVisibleBounds(visible);
    await emitMapEvent('regionChangeComplete');

    expect(onBoundsChange).toHaveBeenLastCalledWith(expected);
  });

  test('is not called when the native view has been removed', async () => {
    const onBoundsChange = jest.fn();
    mapMethods.getMapBoundaries.mockRejectedValue(new Error('map view is null'));
    renderMap({ onBoundsChange });

    await finishLoading();

    expect(onBoundsChange).not.toHaveBeenCalled();
  });
});

describe('showBounds', () => {
  test('centers an area that crosses the antimeridian', async () => {
    const map = renderMap();
    await finishLoading();

    map.showBounds([170, 50, -160, 54]);

    expect(mapMethods.animateToRegion).toHaveBeenLastCalledWith(
      { latitude: 52, longitude: -175, latitudeDelta: 4, longitudeDelta: 30 },
      expect.any(Number),
    );
  });

  test('defers the camera move until the map is ready', async () => {
    const map = renderMap();

    map.showBounds([-80, 40, -78, 42]);
    await finishLoading();

    expect(mapMethods.animateToRegion.mock.calls).toEqual([
      [{ latitude: 41, longitude: -79, latitudeDelta: 2, longitudeDelta: 2 }, 0],
    ]);
  });
});

describe('onPress', () => {
  test('receives the coordinates of a tap on the map', async () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    await emitMapEvent('press', { coordinate: COORDINATE });

    expect(onPress).toHaveBeenCalledWith({ lat: 44, lng: -72 });
  });

  test('is not called for a tap on a marker', async () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    await emitMapEvent('press', { coordinate: COORDINATE, action: 'marker-press' });

    expect(onPress).not.toHaveBeenCalled();
  });
});

test.each([
  'rotateEnabled',
  'pitchEnabled',
  'toolbarEnabled',
  'showsMyLocationButton',
  'moveOnMarkerPress',
])('turns off %s', (propName) => {
  renderMap();

  expect(screen.getByTestId('map')).toHaveProp(propName, false);
});

test('disables panning and zooming when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

describePlatform('android', () => {
  test('applies the dark Google Maps style', () => {
    renderMap({ colorScheme: 'dark' });

    expect(screen.getByTestId('map')).toHaveProp('customMapStyle', GOOGLE_MAP_STYLES.dark);
  });
});

describePlatform('ios', () => {
  test('applies the dark Apple Maps appearance', () => {
    renderMap({ colorScheme: 'dark' });

    expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
  });
});
