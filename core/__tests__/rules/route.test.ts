import { calculateRouteTotals, estimateLeg } from '../../src';

const STOPS = [44, 45, 43].map((lat) => ({ lat, lng: -72 }));

describe('estimateLeg', () => {
  test('multiplies the great-circle distance by 1.3', () => {
    expect(estimateLeg(STOPS[0], STOPS[1]).meters).toBe(144_554);
  });

  test('assumes 55 km/h', () => {
    const { meters, seconds } = estimateLeg(STOPS[0], STOPS[1]);

    expect((meters / seconds) * 3.6).toBeCloseTo(55);
  });
});

describe('calculateRouteTotals', () => {
  test.each([0, 1])('returns zero totals for %i stops', (stopCount) => {
    expect(calculateRouteTotals(STOPS.slice(0, stopCount))).toEqual({
      totalMeters: 0,
      totalSeconds: 0,
      legs: [],
    });
  });

  test('sums the legs without a return to the start', () => {
    const legs = [estimateLeg(STOPS[0], STOPS[1]), estimateLeg(STOPS[1], STOPS[2])];

    expect(calculateRouteTotals(STOPS)).toEqual({
      totalMeters: legs[0].meters + legs[1].meters,
      totalSeconds: legs[0].seconds + legs[1].seconds,
      legs,
    });
  });
});
