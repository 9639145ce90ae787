import { parseMinuteOfDay } from '@wayside/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatCount } from './countText';

// A formatter keeps the time zone in which it was created, and the device's can change on a drive.
// These format in UTC, and the functions below pass wall-clock fields as UTC.
function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const TIME_FORMAT = createFormat({ hour: 'numeric', minute: '2-digit' });
const WEEKDAY_FORMAT = createFormat({ weekday: 'long' });
const MONTH_FORMAT = createFormat({ month: 'long' });
const MONTH_AND_DAY_FORMAT = createFormat({ month: 'long', day: 'numeric' });
const FULL_DAY_FORMAT = createFormat({ weekday: 'long', month: 'long', day: 'numeric' });

function formatMinuteOfDay(minuteOfDay: number): string {
  const text = TIME_FORMAT.format(Date.UTC(2000, 0, 1, 0, minuteOfDay));
  // "6:00 PM" reads better as "6 PM"; "18:00" stays as it is.
  return text.replace(/:00(?=\s*[ap])/i, '');
}

export function formatTime(date: Date): string {
  return formatMinuteOfDay(date.getHours() * 60 + date.getMinutes());
}

/** Formats an `HH:MM` value of `WeeklyHours`. */
export function formatHoursTime(time: string): string {
  return formatMinuteOfDay(parseMinuteOfDay(time));
}

/** `weekdayIndex` 0 is Sunday. */
export function formatWeekday(weekdayIndex: number): string {
  // 2000-01-02 was a Sunday.
  return WEEKDAY_FORMAT.format(Date.UTC(2000, 0, 2 + weekdayIndex));
}

/** Formats `YYYY-MM-DD` as "November". */
export function formatMonth(isoDate: string): string {
  return MONTH_FORMAT.format(Date.parse(isoDate));
}

/** Formats `YYYY-MM-DD` as "November 1". */
export function formatMonthAndDay(isoDate: string): string {
  return MONTH_AND_DAY_FORMAT.format(Date.parse(isoDate));
}

/** Formats `YYYY-MM-DD` as "Monday, November 1". */
export function formatFullDay(isoDate: string): string {
  return FULL_DAY_FORMAT.format(Date.parse(isoDate));
}

/** Returns "just now", "5 minutes ago", "2 hours ago", "yesterday", "3 days ago" and so on. */
export function formatAge(timestamp: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, timestamp, { roundingMethod: 'round' });
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${formatCount(minuteCount, 'minute')} ago`;
  }
  if (dayCount === 0 || minuteCount < 12 * 60) {
    return `${formatCount(Math.round(minuteCount / 60), 'hour')} ago`;
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  if (dayCount < 60) {
    return `${dayCount} days ago`;
  }
  return dayCount < 365 ? `${Math.floor(dayCount / 30)} months ago` : 'over a year ago';
}
