import { loadLandIndex } from '../../src/geo/landIndex';

// New Mexico's southern border follows the parallel 31° 47′, which is 1,000 m north of this point.
const SOUTH_OF_BORDER = { lat: 31.7747, lng: -107.3 };
const landIndex = loadLandIndex();

describe('measureDistanceToLand', () => {
  test('returns 0 on land', () => {
    expect(landIndex.measureDistanceToLand({ lat: 44.33, lng: -72.17 }, 1500)).toBe(0);
  });

  test('returns the distance to the nearest edge', () => {
    const distanceMeters = landIndex.measureDistanceToLand(SOUTH_OF_BORDER, 1500);

    expect(Math.abs(distanceMeters - 1000)).toBeLessThan(150);
  });

  test('returns null beyond maxMeters', () => {
    expect(landIndex.measureDistanceToLand(SOUTH_OF_BORDER, 700)).toBeNull();
  });
});
