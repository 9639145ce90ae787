import type { HoursInterval, Season } from '@wayside/core';
import { isAllDay } from '../hoursEditing';
import { formatHoursTime, formatMonthAndDay } from '../timeText';

/** Returns one weekday's hours, with a line for each interval. */
export function describeIntervals(intervals: HoursInterval[] = []): string {
  if (intervals.length === 0) {
    return 'Closed';
  }
  if (isAllDay(intervals)) {
    return '24 hours';
  }
  return intervals
    .map(({ open, close }) => `${formatHoursTime(open)} – ${formatHoursTime(close)}`)
    .join('\n');
}

/** Returns "May 1 to October 31", or null for a year-round season. */
export function describeSeason({ seasonStart, seasonEnd }: Season): string | null {
  if (seasonStart === null || seasonEnd === null) {
    return null;
  }
  return `${formatMonthAndDay(seasonStart)} to ${formatMonthAndDay(seasonEnd)}`;
}
