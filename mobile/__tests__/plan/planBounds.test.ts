import { getBoundsSpan, isInBounds } from '@wayside/core';
import { calculatePlanBounds } from '../../src/utils/planBounds';

test('contains every point', () => {
  const points = [
    { lat: 44.3, lng: -72.2 },
    { lat: 44.9, lng: -72.6 },
    { lat: 44.1, lng: -71.8 },
  ];

  const bounds = calculatePlanBounds(points);

  expect(points.filter((point) => isInBounds(point, bounds))).toEqual(points);
});

test('gives a single point a minimum span', () => {
  const { latSpan } = getBoundsSpan(calculatePlanBounds([{ lat: 44.3, lng: -72.2 }]));

  expect(latSpan).toBeCloseTo(0.02);
});

test('takes the short way across the antimeridian', () => {
  const bounds = calculatePlanBounds([
    { lat: 52, lng: 179.5 },
    { lat: 52, lng: -179.5 },
  ]);

  expect(getBoundsSpan(bounds).lngSpan).toBeLessThan(2);
});
