import { formatDistance } from '../../src/utils/distanceText';

test.each([
  [30, 'miles', '98 ft'],
  [1931, 'miles', '1.2 mi'],
  [37_500, 'miles', '23 mi'],
  [30, 'kilometers', '30 m'],
  [1931, 'kilometers', '1.9 km'],
  [37_400, 'kilometers', '37 km'],
])('formats %i meters in %s as "%s"', (meters, unit, expected) => {
  expect(formatDistance(meters, unit)).toBe(expected);
});
