import { type Bounds, calculateDistanceMeters, type Coordinates } from '@wayside/core';

const OUTLIER_DISTANCE_RATIO = 4;

export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

function calculateMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;
}

export function calculateMedianPoint(points: Coordinates[]): Coordinates {
  return {
    lat: calculateMedian(points.map((point) => point.lat)),
    lng: calculateMedian(points.map((point) => point.lng)),
  };
}

/** Drops points that are several times farther from the median point than is typical. */
export function removeOutliers(points: Coordinates[]): Coordinates[] {
  const center = calculateMedianPoint(points);
  const distances = points.map((point) => calculateDistanceMeters(center, point));
  const maxMeters = OUTLIER_DISTANCE_RATIO * calculateMedian(distances);
  return points.filter((point) => calculateDistanceMeters(center, point) <= maxMeters);
}

export function calculateExtent(points: Coordinates[]): Bounds {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}
