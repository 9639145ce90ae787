import { groupMarkers, MAX_MARKER_COUNT } from '../../src/utils/explore/markerGroups';

// One degree of longitude is 100 points.
const VIEWPORT = { bounds: [-2, -2, 2, 2], widthPoints: 400 };

function buildPoints(...longitudes) {
  return longitudes.map((lng) => ({ lat: 0, lng }));
}

test('groups only the points that are closer than the spacing', () => {
  const [first, near, far] = buildPoints(0, 0.4, 0.6);

  expect(groupMarkers([first, near, far], VIEWPORT, 50)).toEqual([[first, near], [far]]);
});

test('groups points across the antimeridian', () => {
  const viewport = { bounds: [178, -2, -178, 2], widthPoints: 400 };

  expect(groupMarkers(buildPoints(179.9, -179.9), viewport, 50)).toHaveLength(1);
});

test('accounts for the Mercator stretch at high latitudes', () => {
  const points = [
    { lat: 60, lng: 0 },
    { lat: 60.3, lng: 0 },
  ];

  expect(groupMarkers(points, VIEWPORT, 50)).toHaveLength(2);
});

test('omits no point to stay within the marker limit', () => {
  const points = buildPoints(...Array.from({ length: 1000 }, (_, index) => index / 250 - 2));

  const groups = groupMarkers(points, VIEWPORT, 0.1);

  expect(groups.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  expect(groups.flat()).toEqual(points);
});
