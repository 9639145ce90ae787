import { createEnclosingBounds, isAtClosestZoom } from '../../src/utils/mapBounds';

test('encloses points on both sides of the antimeridian with the smaller span', () => {
  const points = [
    { lat: 51, lng: 179 },
    { lat: 53, lng: -179 },
  ];

  expect(createEnclosingBounds(points[0], points, { latScale: 2, lngScale: 2 })).toEqual([
    178, 50, -178, 54,
  ]);
});

test('encloses a single point at the closest zoom level', () => {
  const point = { lat: 44, lng: -72 };

  expect(isAtClosestZoom(createEnclosingBounds(point, [point]))).toBe(true);
});
