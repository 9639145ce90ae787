import type { Coordinates } from '@wayside/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export interface PointIndex<Point> {
  /** Returns up to `maxCount` points within `maxKm` of `origin`, nearest first. */
  findNearest(origin: Coordinates, maxCount: number, maxKm: number): Point[];
}

export function createPointIndex<Point extends Coordinates>(points: Point[]): PointIndex<Point> {
  const tree = new KDBush(points.length);
  for (const { lat, lng } of points) {
    tree.add(lng, lat);
  }
  tree.finish();
  return {
    findNearest: ({ lat, lng }, maxCount, maxKm) =>
      around(tree, lng, lat, maxCount, maxKm).flatMap((index) => points[index] ?? []),
  };
}
