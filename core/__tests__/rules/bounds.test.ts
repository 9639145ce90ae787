import {
  calculateDistanceMeters,
  createBounds,
  createBoundsAround,
  getBoundsCenter,
  getBoundsSpan,
  isInBounds,
  splitAtAntimeridian,
  wrapLongitude,
} from '../../src';

const VERMONT = [-74, 42, -71, 46];
const ALEUTIANS = [170, 50, -160, 56];

describe('wrapLongitude', () => {
  test.each([
    [-72, -72],
    [180, 180],
    [190, -170],
    [-190, 170],
    [730, 10],
  ])('maps %d to %d', (lng, expected) => {
    expect(wrapLongitude(lng)).toBe(expected);
  });
});

describe('getBoundsSpan', () => {
  test('returns the height and width', () => {
    expect(getBoundsSpan(VERMONT)).toEqual({ latSpan: 4, lngSpan: 3 });
  });

  test('measures across the antimeridian', () => {
    expect(getBoundsSpan(ALEUTIANS).lngSpan).toBe(30);
  });
});

describe('getBoundsCenter', () => {
  test('wraps the center of an area that crosses the antimeridian', () => {
    expect(getBoundsCenter(ALEUTIANS)).toEqual({ lat: 53, lng: -175 });
  });
});

describe('createBounds', () => {
  test('wraps at the antimeridian', () => {
    expect(createBounds({ lat: 53, lng: -175 }, { latSpan: 6, lngSpan: 30 })).toEqual(ALEUTIANS);
  });

  test('clamps at the pole', () => {
    expect(createBounds({ lat: 85, lng: 0 }, { latSpan: 20, lngSpan: 2 })).toEqual([-1, 75, 1, 90]);
  });

  test('covers every longitude when the span is 360 degrees or more', () => {
    expect(createBounds({ lat: 0, lng: -72 }, { latSpan: 2, lngSpan: 400 })).toEqual([
      -180, -1, 180, 1,
    ]);
  });
});

describe('createBoundsAround', () => {
  test('puts the edges at the radius from the center', () => {
    const center = { lat: 60, lng: -135 };

    const [west, , , north] = createBoundsAround(center, 50);

    expect(calculateDistanceMeters(center, { ...center, lng: west })).toBeCloseTo(50);
    expect(calculateDistanceMeters(center, { ...center, lat: north })).toBeCloseTo(50);
  });
});

describe('splitAtAntimeridian', () => {
  test('keeps an area that does not cross it', () => {
    expect(splitAtAntimeridian(VERMONT)).toEqual([VERMONT]);
  });

  test('splits an area that crosses it', () => {
    expect(splitAtAntimeridian(ALEUTIANS)).toEqual([
      [170, 50, 180, 56],
      [-180, 50, -160, 56],
    ]);
  });
});

describe('isInBounds', () => {
  test('includes a corner', () => {
    expect(isInBounds({ lat: 46, lng: -71 }, VERMONT)).toBe(true);
  });

  test('excludes a point to the north', () => {
    expect(isInBounds({ lat: 46.1, lng: -72 }, VERMONT)).toBe(false);
  });

  test.each([
    [175, true],
    [-170, true],
    [0, false],
  ])('at longitude %d returns %s for an area across the antimeridian', (lng, expected) => {
    expect(isInBounds({ lat: 53, lng }, ALEUTIANS)).toBe(expected);
  });
});
