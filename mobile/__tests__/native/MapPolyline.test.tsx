import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { MapPolyline } from '../../src/adapters/native/MapPolyline';

jest.mock('react-native-maps', () => require('./mocks/reactNativeMaps'));

const POINTS = [
  { lat: 44, lng: -72 },
  { lat: 45, lng: -71 },
];

test('draws the points in order', () => {
  render(<MapPolyline points={POINTS} color="teal" />);

  expect(screen.getByTestId('polyline')).toHaveProp('coordinates', [
    { latitude: 44, longitude: -72 },
    { latitude: 45, longitude: -71 },
  ]);
});

test("gives the dash pattern in the platform's unit", () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  render(<MapPolyline points={POINTS} color="teal" />);

  const expectedPattern = Platform.OS === 'android' ? [24, 18] : [8, 6];
  expect(screen.getByTestId('polyline')).toHaveProp('lineDashPattern', expectedPattern);
});
