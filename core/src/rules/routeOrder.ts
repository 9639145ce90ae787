/* eslint-disable no-bitwise -- Held-Karp indexes its table by a bitmask of stops. */
import type { Coordinates } from './distance';
import { estimateLeg } from './route';

const MAX_INT32 = 2 ** 31 - 1;

function getLowestBitIndex(bits: number): number {
  return 31 - Math.clz32(bits & -bits);
}

/**
 * Builds the Held-Karp table, in which bit `index` of a mask stands for `stops[index]`. Entry
 * `mask * stops.length + index` is the length of the shortest route that starts at stop `index`
 * and visits the other stops of `mask`.
 */
function buildRouteTable(stops: Coordinates[]): Int32Array {
  const stopCount = stops.length;
  const legMeters = new Int32Array(
    stops.flatMap((from) => stops.map((to) => estimateLeg(from, to).meters)),
  );
  const routeMeters = new Int32Array(stopCount * 2 ** stopCount);
  // A mask is greater than its subsets, so ascending order fills each entry before it is read.
  for (let mask = 1; mask < 1 << stopCount; mask++) {
    // `bits &= bits - 1` clears the lowest set bit.
    for (let startBits = mask; startBits !== 0; startBits &= startBits - 1) {
      const startIndex = getLowestBitIndex(startBits);
      const restMask = mask ^ (1 << startIndex);
      let minMeters = restMask === 0 ? 0 : MAX_INT32;
      for (let nextBits = restMask; nextBits !== 0; nextBits &= nextBits - 1) {
        const nextIndex = getLowestBitIndex(nextBits);
        const firstLegMeters = legMeters[startIndex * stopCount + nextIndex] ?? 0;
        const restMeters = routeMeters[restMask * stopCount + nextIndex] ?? 0;
        minMeters = Math.min(minMeters, firstLegMeters + restMeters);
      }
      routeMeters[mask * stopCount + startIndex] = minMeters;
    }
  }
  return routeMeters;
}

/**
 * Returns the order with the lowest `totalMeters` for a one-way route from `stops[0]`. Legs are
 * whole meters, so a tie is exact and keeps the given order. Time and memory double with each
 * stop: `stops.length` must not exceed `MAX_PLAN_STOPS`.
 */
export function optimizeStopOrder<Stop extends Coordinates>(stops: Stop[]): Stop[] {
  const [firstStop, ...laterStops] = stops;
  const routeMeters = buildRouteTable(laterStops);

  function buildRouteFrom(stop: Stop, unvisitedMask: number): Stop[] {
    const metersByNextIndex = laterStops.map((laterStop, index) => {
      const restMeters = routeMeters[unvisitedMask * laterStops.length + index] ?? 0;
      const isUnvisited = (unvisitedMask & (1 << index)) !== 0;
      return isUnvisited ? estimateLeg(stop, laterStop).meters + restMeters : Infinity;
    });
    const nextIndex = metersByNextIndex.indexOf(Math.min(...metersByNextIndex));
    const nextStop = laterStops[nextIndex];
    if (unvisitedMask === 0 || !nextStop) {
      return [stop];
    }
    return [stop, ...buildRouteFrom(nextStop, unvisitedMask ^ (1 << nextIndex))];
  }

  return firstStop ? buildRouteFrom(firstStop, (1 << laterStops.length) - 1) : [];
}
