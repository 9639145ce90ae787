import {
  type HoursInterval,
  MINUTES_PER_DAY,
  parseMinuteOfDay,
  type Weekday,
  WEEKDAYS,
  type WeeklyHours,
} from '@wayside/core';
import { lightFormat } from 'date-fns/lightFormat';

export type HoursMode = 'unknown' | 'daily' | 'per_weekday' | 'always_open';

export const DEFAULT_INTERVAL: HoursInterval = { open: '09:00', close: '17:00' };
const ALL_DAY_INTERVAL: HoursInterval = { open: '00:00', close: '24:00' };

const NEXT_INTERVAL_GAP_MINUTES = 60;
const NEXT_INTERVAL_DURATION_MINUTES = 120;

export function isAllDay(intervals: HoursInterval[]): boolean {
  return intervals.some(
    ({ open, close }) => open === ALL_DAY_INTERVAL.open && close === ALL_DAY_INTERVAL.close,
  );
}

export function getOpenWeekdays(hours: WeeklyHours): Weekday[] {
  return WEEKDAYS.filter((weekday) => hours[weekday]?.length);
}

/** Returns the intervals of the first open weekday, or the default when there is none. */
export function getFirstIntervals(hours: WeeklyHours | null): HoursInterval[] {
  const intervalLists = WEEKDAYS.map((weekday) => hours?.[weekday] ?? []);
  return intervalLists.find((intervals) => intervals.length > 0) ?? [DEFAULT_INTERVAL];
}

/** True when every open weekday has the same intervals. */
export function hasUniformIntervals(hours: WeeklyHours): boolean {
  const keys = getOpenWeekdays(hours).map((weekday) =>
    hours[weekday]?.map(({ open, close }) => `${open}-${close}`).join(),
  );
  return new Set(keys).size <= 1;
}

export function repeatIntervals(
  intervals: HoursInterval[],
  weekdays: readonly Weekday[] = WEEKDAYS,
): WeeklyHours {
  return Object.fromEntries(weekdays.map((weekday) => [weekday, intervals]));
}

/** An empty `intervals` closes the weekday. */
export function replaceWeekdayIntervals(
  hours: WeeklyHours,
  weekday: Weekday,
  intervals: HoursInterval[],
): WeeklyHours {
  const nextHours = { ...hours, [weekday]: intervals };
  if (intervals.length === 0) {
    delete nextHours[weekday];
  }
  return nextHours;
}

/** Returns the simplest mode that can show `hours`. */
export function getHoursMode(hours: WeeklyHours | null): HoursMode {
  if (hours === null) {
    return 'unknown';
  }
  if (getOpenWeekdays(hours).length < WEEKDAYS.length || !hasUniformIntervals(hours)) {
    return 'per_weekday';
  }
  return isAllDay(getFirstIntervals(hours)) ? 'always_open' : 'daily';
}

/** Keeps as much of `hours` as `mode` can show. */
export function convertHoursToMode(hours: WeeklyHours | null, mode: HoursMode): WeeklyHours | null {
  const intervals = getFirstIntervals(hours);
  switch (mode) {
    case 'unknown':
      return null;
    case 'always_open':
      return repeatIntervals([ALL_DAY_INTERVAL]);
    case 'daily':
      return repeatIntervals(isAllDay(intervals) ? [DEFAULT_INTERVAL] : intervals);
    case 'per_weekday':
      return hours ?? repeatIntervals(intervals);
  }
}

/** Converts `HH:MM` to a local time on a date that has no daylight saving transition. */
export function convertTimeToDate(time: string, offsetMinutes = 0): Date {
  return new Date(2024, 0, 1, 0, (parseMinuteOfDay(time) + offsetMinutes) % MINUTES_PER_DAY);
}

/** A closing time of midnight is `24:00`, the end of the same day. */
export function convertDateToTime(date: Date, boundary: keyof HoursInterval): string {
  const time = lightFormat(date, 'HH:mm');
  return time === '00:00' ? ALL_DAY_INTERVAL[boundary] : time;
}

/** Returns the interval that is proposed after `interval` for split hours. */
export function createNextInterval({ close }: HoursInterval): HoursInterval {
  const closeOffsetMinutes = NEXT_INTERVAL_GAP_MINUTES + NEXT_INTERVAL_DURATION_MINUTES;
  return {
    open: convertDateToTime(convertTimeToDate(close, NEXT_INTERVAL_GAP_MINUTES), 'open'),
    close: convertDateToTime(convertTimeToDate(close, closeOffsetMinutes), 'close'),
  };
}
