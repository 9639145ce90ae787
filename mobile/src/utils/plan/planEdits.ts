import { MAX_PLAN_STOPS, optimizeStopOrder, type PlannedStand, type PlanStop } from '@wayside/core';
import { pickSummaryFields } from '../standSummary';

// A stop's position is its array index. `order` is assigned when the plan is queued.

export function createStop(stand: PlannedStand): PlanStop {
  const plannedStand = { ...pickSummaryFields(stand), payment: stand.payment };
  return { standId: stand.id, order: 0, visited: false, stand: plannedStand };
}

export function getStandIds(stops: PlanStop[]): string[] {
  return stops.map((stop) => stop.standId);
}

export function hasStop(stops: PlanStop[], standId: string): boolean {
  return getStandIds(stops).includes(standId);
}

/** Returns `stops` itself when the plan is full or already has the stand. */
export function insertStop(stops: PlanStop[], stop: PlanStop, index = stops.length): PlanStop[] {
  if (stops.length >= MAX_PLAN_STOPS || hasStop(stops, stop.standId)) {
    return stops;
  }
  return [...stops.slice(0, index), stop, ...stops.slice(index)];
}

export function omitStop(stops: PlanStop[], standId: string): PlanStop[] {
  return stops.filter((stop) => stop.standId !== standId);
}

export function setStopVisited(stops: PlanStop[], standId: string, visited: boolean): PlanStop[] {
  return stops.map((stop) => (stop.standId === standId ? { ...stop, visited } : stop));
}

/** Moves a stop by `offset` positions, at most to either end of the plan. */
export function shiftStop(stops: PlanStop[], standId: string, offset: number): PlanStop[] {
  const index = getStandIds(stops).indexOf(standId);
  const stop = stops[index];
  return stop ? insertStop(omitStop(stops, standId), stop, Math.max(0, index + offset)) : stops;
}

/** Stops that `standIds` omits go last. Returns `stops` itself when the order is unchanged. */
export function sortStops(stops: PlanStop[], standIds: string[]): PlanStop[] {
  const sortedStops = [
    ...standIds.flatMap((standId) => stops.find((stop) => stop.standId === standId) ?? []),
    ...stops.filter((stop) => !standIds.includes(stop.standId)),
  ];
  return sortedStops.every((stop, index) => stop === stops[index]) ? stops : sortedStops;
}

/**
 * Orders the remaining stops for the shortest drive. The first stop and the visited stops come
 * before them, in their current order, and an unlisted stop keeps its index. Returns `stops` itself
 * when the order is unchanged.
 */
export function optimizeStops(stops: PlanStop[]): PlanStop[] {
  const listedStops = stops.flatMap(({ stand, visited }) => (stand ? { ...stand, visited } : []));
  const fixedStops = listedStops.filter((stop, index) => index === 0 || stop.visited);
  const movableStops = listedStops.filter((stop) => !fixedStops.includes(stop));
  const routeIds = [
    ...fixedStops.slice(0, -1),
    ...optimizeStopOrder([...fixedStops.slice(-1), ...movableStops]),
  ].map((stop) => stop.id);
  return sortStops(
    stops,
    stops.map(({ stand, standId }) => (stand && routeIds.shift()) ?? standId),
  );
}
