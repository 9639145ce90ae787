import {
  getOpenStatus,
  isStandOpen,
  type PlanStop,
  type RouteTotals,
  type StandSchedule,
} from '@wayside/core';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isSameDay } from 'date-fns/isSameDay';
import { type DistanceUnit, formatDistance } from '../distanceText';
import type { Arrival } from './planSchedule';
import { formatTime } from '../timeText';

export function getStopName({ stand }: PlanStop): string {
  return stand?.name ?? 'No longer listed';
}

function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours === 0 ? `${minutes} min` : `${hours}h ${minutes}m`;
}

export function formatRouteTotals(totals: RouteTotals, unit: DistanceUnit): string {
  return `${formatDistance(totals.totalMeters, unit)} · ${formatDuration(totals.totalSeconds)}`;
}

export function describeArrival(
  { arrivesAt, legMeters }: Arrival,
  now: Date,
  unit: DistanceUnit,
): string {
  if (legMeters === null) {
    return 'Starting point';
  }
  const isWithinDay = differenceInHours(arrivesAt, now) < 24;
  const timeText = isWithinDay ? `arrive about ${formatTime(arrivesAt)}` : 'over a day away';
  return `${formatDistance(legMeters, unit)} · ${timeText}`;
}

/** Returns null when the stand is open at `arrivesAt` or its hours are unknown. */
export function describeClosure(
  schedule: StandSchedule,
  arrivesAt: Date,
  now: Date,
): string | null {
  const status = getOpenStatus(schedule, arrivesAt);
  if (status.state === 'out_of_season') {
    return 'Closed for the season';
  }
  if (status.state !== 'closed') {
    return null;
  }
  if (status.opensAt && isSameDay(status.opensAt, arrivesAt)) {
    return `Closed until ${formatTime(status.opensAt)}`;
  }
  return isStandOpen(schedule, now) ? 'Closes before you arrive' : 'Closed when you arrive';
}
