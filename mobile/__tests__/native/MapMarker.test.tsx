import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { MapMarker } from '../../src/adapters/native/MapMarker';
import { describePlatform } from '../support/describePlatform';
import { markerMethods } from './mocks/reactNativeMaps';

jest.mock('react-native-maps', () => require('./mocks/reactNativeMaps'));

function buildMarker(props = {}) {
  return (
    <MapMarker
      coordinates={{ lat: 44, lng: -72 }}
      anchor="bottom"
      appearanceKey="eggs"
      accessibilityLabel="Birch Hollow Farm"
      testID="marker"
      {...props}
    >
      <View />
    </MapMarker>
  );
}

function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

test('is a labelled button when it has onPress', () => {
  const onPress = jest.fn();
  render(buildMarker({ onPress }));

  fireEvent.press(screen.getByRole('button', { name: 'Birch Hollow Farm' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is draggable when it has onDragEnd', () => {
  render(buildMarker({ onDragEnd: jest.fn() }));

  expect(screen.getByTestId('marker')).toHaveProp('draggable', true);
});

test('reports the coordinates at the end of a drag', () => {
  const onDragEnd = jest.fn();
  render(buildMarker({ onDragEnd }));

  fireEvent(screen.getByTestId('marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 45, longitude: -71 } },
  });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 45, lng: -71 });
});

test.each([
  { anchor: 'bottom', expected: { anchor: { y: 1 }, centerOffset: { y: -24 } } },
  { anchor: 'center', expected: { anchor: { y: 0.5 }, centerOffset: { y: 0 } } },
])('positions the $anchor of its content at the coordinates', ({ anchor, expected }) => {
  render(buildMarker({ anchor }));

  fireEvent(screen.getByLabelText('Birch Hollow Farm'), 'layout', {
    nativeEvent: { layout: { width: 44, height: 48 } },
  });

  expect(screen.getByTestId('marker').props).toMatchObject(expected);
});

describePlatform('android', () => {
  beforeEach(() => {
    render(buildMarker());
    runTimers();
    markerMethods.redraw.mockClear();
  });

  test('stops tracking view changes once it is drawn', () => {
    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  test('redraws when appearanceKey changes', () => {
    screen.rerender(buildMarker({ appearanceKey: 'eggs-selected' }));
    runTimers();

    expect(markerMethods.redraw).toHaveBeenCalledTimes(1);
  });

  test('does not redraw when another prop changes', () => {
    screen.rerender(buildMarker({ zIndex: 2 }));
    runTimers();

    expect(markerMethods.redraw).not.toHaveBeenCalled();
  });
});
