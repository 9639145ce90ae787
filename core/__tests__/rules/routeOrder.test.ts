import fc from 'fast-check';
import { calculateRouteTotals, optimizeStopOrder } from '../../src';
import { PROPERTY_OPTIONS } from '../support/properties';

// A coarse grid makes ties and stops at one coordinate frequent.
const stopsArbitrary = fc
  .array(fc.tuple(fc.nat(10), fc.nat(10)), { minLength: 1, maxLength: 8 })
  .map((cells) =>
    cells.map(([row, column], id) => ({ id, lat: 44 + row / 20, lng: -72 + column / 20 })),
  );

function buildStopsOnMeridian(offsets) {
  return offsets.map((offset) => ({ offset, lat: 44 + offset / 100, lng: -72 }));
}

function listPermutations(items) {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

// Permutations are in lexicographic order, so the first shortest is the closest to the given order.
function optimizeByBruteForce([firstStop, ...laterStops]) {
  const routes = listPermutations(laterStops).map((stops) => [firstStop, ...stops]);
  const lengths = routes.map((route) => calculateRouteTotals(route).totalMeters);
  return routes[lengths.indexOf(Math.min(...lengths))];
}

describe('optimizeStopOrder', () => {
  test.each([0, 1, 2])('returns %i stops unchanged', (stopCount) => {
    const stops = buildStopsOnMeridian([5, 1].slice(0, stopCount));

    expect(optimizeStopOrder(stops)).toEqual(stops);
  });

  test('keeps the first stop first when another start would be shorter', () => {
    expect(optimizeStopOrder(buildStopsOnMeridian([1, 9, 0]))).toEqual(
      buildStopsOnMeridian([1, 0, 9]),
    );
  });

  test('does not visit the nearest stop first when that lengthens the route', () => {
    expect(optimizeStopOrder(buildStopsOnMeridian([0, 1, 3, 10, -2]))).toEqual(
      buildStopsOnMeridian([0, -2, 1, 3, 10]),
    );
  });

  test.each([[[0, 1, -1]], [[0, -1, 1]]])('keeps the order %j on a tie', (offsets) => {
    const stops = buildStopsOnMeridian(offsets);

    expect(optimizeStopOrder(stops)).toEqual(stops);
  });

  test('orders 15 stops', () => {
    const stops = buildStopsOnMeridian([0, 9, 3, 14, 7, 1, 12, 5, 10, 2, 13, 6, 11, 4, 8]);

    expect(optimizeStopOrder(stops)).toEqual(stops.toSorted((a, b) => a.offset - b.offset));
  });

  test('does not modify its input', () => {
    const stops = buildStopsOnMeridian([0, 2, 1]);

    optimizeStopOrder(stops);

    expect(stops).toEqual(buildStopsOnMeridian([0, 2, 1]));
  });

  test('equals brute force for up to 8 stops', () => {
    const property = fc.property(stopsArbitrary, (stops) => {
      expect(optimizeStopOrder(stops)).toEqual(optimizeByBruteForce(stops));
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 150 });
  });
});
