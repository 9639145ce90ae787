import {
  type Coordinates,
  estimateLeg,
  type PaymentMethod,
  type PlannedStand,
  type PlanStop,
} from '@wayside/core';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';

export const MINUTES_PER_STOP = 10;
const CASH_METHODS: PaymentMethod[] = ['cash', 'honor_box'];

export interface Arrival {
  arrivesAt: Date;
  /** Null for the stop at which the drive starts. */
  legMeters: number | null;
}

export interface ScheduledStop extends PlanStop {
  /** Null for a visited or unlisted stop. */
  arrival: Arrival | null;
}

export function getListedStands(stops: PlanStop[]): PlannedStand[] {
  return stops.flatMap((stop) => stop.stand ?? []);
}

export function getRemainingStands(stops: PlanStop[]): PlannedStand[] {
  return getListedStands(stops.filter((stop) => !stop.visited));
}

/** Counts remaining stops only. An empty `payment` is unknown, not cash. */
export function countCashOnlyStops(stops: PlanStop[]): number {
  return getRemainingStands(stops).filter(
    ({ payment }) => payment.length > 0 && payment.every((method) => CASH_METHODS.includes(method)),
  ).length;
}

/**
 * Estimates the arrivals of a drive that leaves `userPosition` at `now`. Without a position it
 * leaves from the last visited stop, or else starts at the first stop.
 */
export function scheduleStops(
  stops: PlanStop[],
  userPosition: Coordinates | null,
  now: Date,
): ScheduledStop[] {
  const arrivalsByStandId = new Map<string, Arrival>();
  let origin = userPosition ?? getListedStands(stops.filter((stop) => stop.visited)).at(-1);
  let departsAt = now;
  for (const stand of getRemainingStands(stops)) {
    const leg = origin && estimateLeg(origin, stand);
    const arrivesAt = addSeconds(departsAt, leg?.seconds ?? 0);
    arrivalsByStandId.set(stand.id, { arrivesAt, legMeters: leg?.meters ?? null });
    origin = stand;
    departsAt = addMinutes(arrivesAt, MINUTES_PER_STOP);
  }
  return stops.map((stop) => ({ ...stop, arrival: arrivalsByStandId.get(stop.standId) ?? null }));
}
