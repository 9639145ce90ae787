import { lightFormat } from 'date-fns/lightFormat';
import { MINUTES_PER_DAY, parseMinuteOfDay } from './hours';
import { parseDayOfYear } from './season';

/** A wall-clock time in the units of `convertHoursToRanges` and `convertSeasonToRanges`. */
export interface LocalTime {
  minuteOfWeek: number;
  dayOfYear: number;
}

/** Formats the device's calendar date as `YYYY-MM-DD`. */
export function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Formats the device's wall clock as the API's `localTime` parameter. */
export function formatLocalTime(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

/** Parses `YYYY-MM-DDTHH:MM` independently of the process's time zone. */
export function parseLocalTime(localTime: string): LocalTime {
  const weekdayIndex = new Date(`${localTime}Z`).getUTCDay();
  return {
    minuteOfWeek: weekdayIndex * MINUTES_PER_DAY + parseMinuteOfDay(localTime.slice(11)),
    dayOfYear: parseDayOfYear(localTime),
  };
}
