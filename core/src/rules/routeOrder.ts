/* eslint-disable no-bitwise -- Held-Karp indexes its table by a bitmask of stops. */
import type { Coordinates } from './distance';
import { estimateLeg } from './route';

/** The Held-Karp table. Bit `index` of a mask stands for `stops[index]`. */
class RouteTable {
  /** At `mask * stopCount + index`: the shortest route from stop `index` through all of `mask`. */
  private readonly routeMeters: Int32Array;
  private readonly stopCount: number;

  constructor(private readonly stops: Coordinates[]) {
    this.stopCount = stops.length;
    this.routeMeters = new Int32Array(this.stopCount << this.stopCount);
    const legMetersByStop = stops.map((stop) => this.measureLegs(stop));
    // A mask is greater than its subsets, so ascending order fills each entry before it is read.
    for (let mask = 1; mask < 1 << this.stopCount; mask++) {
      legMetersByStop.forEach((legMeters, index) => {
        if ((mask & (1 << index)) === 0) {
          const nextIndex = this.findNextIndex(legMeters, mask);
          const meters = this.getMetersVia(legMeters, mask, nextIndex);
          this.routeMeters[mask * this.stopCount + index] = meters;
        }
      });
    }
  }

  /** Returns the length of the leg from `origin` to each stop. */
  measureLegs(origin: Coordinates): Int32Array {
    return Int32Array.from(this.stops, (stop) => estimateLeg(origin, stop).meters);
  }

  /** Returns the stop in `mask` that starts the shortest route; the lowest index on a tie. */
  findNextIndex(legMeters: Int32Array, mask: number): number {
    let bestIndex = 0;
    let bestMeters = Infinity;
    // Each iteration reads the lowest set bit and then clears it.
    for (let bits = mask; bits !== 0; bits &= bits - 1) {
      const index = 31 - Math.clz32(bits & -bits);
      const meters = this.getMetersVia(legMeters, mask, index);
      if (meters < bestMeters) {
        bestIndex = index;
        bestMeters = meters;
      }
    }
    return bestIndex;
  }

  private getMetersVia(legMeters: Int32Array, mask: number, nextIndex: number): number {
    const remainingMask = mask ^ (1 << nextIndex);
    const remainingMeters = this.routeMeters[remainingMask * this.stopCount + nextIndex] ?? 0;
    return (legMeters[nextIndex] ?? 0) + remainingMeters;
  }
}

/**
 * Returns the order with the lowest `totalMeters` for a one-way route from `stops[0]`. Legs are
 * whole meters, so a tie is exact and keeps the given order. Time and memory double with each
 * stop: `stops.length` must not exceed `MAX_PLAN_STOPS`.
 */
export function optimizeStopOrder<Stop extends Coordinates>(stops: Stop[]): Stop[] {
  const laterStops = stops.slice(1);
  const table = new RouteTable(laterStops);
  const orderedStops: Stop[] = [];
  let unvisitedMask = (1 << laterStops.length) - 1;
  let stop = stops[0];
  while (stop) {
    orderedStops.push(stop);
    if (unvisitedMask === 0) {
      break;
    }
    const nextIndex = table.findNextIndex(table.measureLegs(stop), unvisitedMask);
    unvisitedMask ^= 1 << nextIndex;
    stop = laterStops[nextIndex];
  }
  return orderedStops;
}
