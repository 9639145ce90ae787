import { convertHoursToRanges, getMinuteOfWeek, MINUTES_PER_WEEK, type WeeklyHours } from './hours';
import { findContainingRange, type IntegerRange, mergeRanges } from './ranges';
import { isInSeason, type Season } from './season';

export interface StandSchedule extends Season {
  hours: WeeklyHours | null;
}

export type OpenStatus =
  | { state: 'unknown' }
  | { state: 'out_of_season' }
  /** `closesAt` is null for a stand that never closes. */
  | { state: 'open'; closesAt: Date | null }
  /** `opensAt` is null when the stand does not open again this season. */
  | { state: 'closed'; opensAt: Date | null };

// Date's setters count wall-clock minutes, which keeps the result right across a DST change.
function addClockMinutes(date: Date, minutes: number): Date {
  const result = new Date(date);
  result.setMinutes(result.getMinutes() + minutes, 0, 0);
  return result;
}

// Two consecutive weeks join a range that crosses Saturday midnight and contain the next opening.
function getTwoWeekRanges(hours: WeeklyHours): IntegerRange[] {
  const ranges = convertHoursToRanges(hours);
  const nextWeekRanges = ranges.map(([start, end]): IntegerRange => [
    start + MINUTES_PER_WEEK,
    end + MINUTES_PER_WEEK,
  ]);
  return mergeRanges([...ranges, ...nextWeekRanges]);
}

export function getOpenStatus(schedule: StandSchedule, date: Date): OpenStatus {
  if (!isInSeason(schedule, date)) {
    return { state: 'out_of_season' };
  }
  if (schedule.hours === null) {
    return { state: 'unknown' };
  }
  const ranges = getTwoWeekRanges(schedule.hours);
  const minuteOfWeek = getMinuteOfWeek(date);
  const currentRange = findContainingRange(ranges, minuteOfWeek);
  if (currentRange) {
    const remainingMinutes = currentRange[1] - minuteOfWeek;
    const isAlwaysOpen = remainingMinutes > MINUTES_PER_WEEK;
    return {
      state: 'open',
      closesAt: isAlwaysOpen ? null : addClockMinutes(date, remainingMinutes),
    };
  }
  const nextRange = ranges.find(([start]) => start > minuteOfWeek);
  const opensAt = nextRange && addClockMinutes(date, nextRange[0] - minuteOfWeek);
  return { state: 'closed', opensAt: opensAt && isInSeason(schedule, opensAt) ? opensAt : null };
}

export function isStandOpen(schedule: StandSchedule, date: Date): boolean {
  return getOpenStatus(schedule, date).state === 'open';
}
