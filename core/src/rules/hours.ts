import { type IntegerRange, mergeRanges } from './ranges';

export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Keys of `WeeklyHours`; '0' is Sunday. */
export const WEEKDAYS = ['0', '1', '2', '3', '4', '5', '6'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Times are `HH:MM`. `close` may be `24:00`; a `close` before `open` runs past midnight. */
export interface HoursInterval {
  open: string;
  close: string;
}

/** A missing weekday is closed. */
export type WeeklyHours = Partial<Record<Weekday, HoursInterval[]>>;

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Minutes since Sunday 00:00 on the local clock. */
export function getMinuteOfWeek(date: Date): number {
  return date.getDay() * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes();
}

function convertIntervalToRanges(weekday: Weekday, interval: HoursInterval): IntegerRange[] {
  const dayStart = Number(weekday) * MINUTES_PER_DAY;
  const overnightMinutes = interval.close < interval.open ? MINUTES_PER_DAY : 0;
  const start = dayStart + parseMinuteOfDay(interval.open);
  const end = dayStart + parseMinuteOfDay(interval.close) + overnightMinutes;
  if (end <= MINUTES_PER_WEEK) {
    return [[start, end]];
  }
  return [
    [start, MINUTES_PER_WEEK],
    [0, end - MINUTES_PER_WEEK],
  ];
}

/** Returns the sorted, disjoint minute-of-week ranges in which the stand is open. */
export function convertHoursToRanges(hours: WeeklyHours): IntegerRange[] {
  return mergeRanges(
    WEEKDAYS.flatMap((weekday) =>
      (hours[weekday] ?? []).flatMap((interval) => convertIntervalToRanges(weekday, interval)),
    ),
  );
}
