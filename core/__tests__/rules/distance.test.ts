import { calculateDistanceMeters } from '../../src';

describe('calculateDistanceMeters', () => {
  test.each([
    ['equal points', { lat: 44, lng: -72 }, { lat: 44, lng: -72 }, 0],
    ['a degree of latitude', { lat: 44, lng: -72 }, { lat: 45, lng: -72 }, 111_195],
    ['a degree of longitude at 60° north', { lat: 60, lng: 0 }, { lat: 60, lng: 1 }, 55_597],
    ['a degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
    ['antipodes', { lat: 44, lng: -72 }, { lat: -44, lng: 108 }, 20_015_114],
  ])('measures %s', (_description, from, to, expectedMeters) => {
    expect(calculateDistanceMeters(from, to)).toBeCloseTo(expectedMeters, 0);
  });
});
