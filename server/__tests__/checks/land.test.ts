import { checkLand } from '../../src/checks/land';
import { readDataFile } from '../../src/geo/dataFiles';
import { loadLandIndex } from '../../src/geo/landIndex';

const landIndex = loadLandIndex();

describe('checkLand', () => {
  test.each([
    ['Vermont', 44.33, -72.17],
    ['Prince Edward Island', 46.3, -63.3],
    ['Maui', 20.79, -156.33],
    ['Attu Island, beyond the antimeridian', 52.9, 172.9],
    ['an island in Lake Champlain', 44.72, -73.3],
    ['the border of the two countries', 49, -105],
    ['a small lake', 44.585, -72.31],
  ])('approves a pin on %s', (_location, lat, lng) => {
    expect(checkLand(landIndex, { lat, lng })).toEqual({ verdict: 'approve' });
  });

  test.each([
    ['the Atlantic', 40, -65],
    ['Lake Michigan', 43.5, -87],
    ['Lake Tahoe', 39.09, -120.04],
    ['Mexico City', 19.43, -99.13],
    ['Saint Pierre', 46.78, -56.18],
    ['0, 0', 0, 0],
    ['the North Pole', 90, 180],
  ])('rejects a pin at %s', (_location, lat, lng) => {
    expect(checkLand(landIndex, { lat, lng })).toEqual({
      verdict: 'reject',
      reason: 'The pin isn’t on land in the United States or Canada.',
    });
  });

  test.each([
    [500, 'approve'],
    [501, 'hold'],
  ])('at %i m from land returns %p', (distanceMeters, expected) => {
    const fakeLandIndex = { measureDistanceToLand: () => distanceMeters };

    expect(checkLand(fakeLandIndex, { lat: 43.5, lng: -87 }).verdict).toBe(expected);
  });

  test.each([
    [300, 'hold', 31.781],
    [1200, 'hold', 31.773],
    [1900, 'reject', 31.7666],
  ])('at %i m inside Mexico returns %p', (_meters, expected, lat) => {
    expect(checkLand(landIndex, { lat, lng: -107.3 }).verdict).toBe(expected);
  });

  test('approves more than 99.8% of the gazetteer’s towns', () => {
    const { towns } = readDataFile('gazetteer');

    const approvedTowns = towns.filter(
      ([, , lat, lng]) => checkLand(landIndex, { lat, lng }).verdict === 'approve',
    );

    expect(approvedTowns.length / towns.length).toBeGreaterThan(0.998);
  });
});
