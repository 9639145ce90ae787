import { getDaysInMonth } from 'date-fns/getDaysInMonth';

// A season's year is ignored, and a leap year has every month and day.
const SEASON_YEAR = 2000;

export interface MonthDay {
  monthIndex: number;
  dayOfMonth: number;
}

export function countDaysInMonth(monthIndex: number): number {
  return getDaysInMonth(new Date(SEASON_YEAR, monthIndex));
}

export function parseMonthDay(isoDate: string): MonthDay {
  const date = new Date(isoDate);
  return { monthIndex: date.getUTCMonth(), dayOfMonth: date.getUTCDate() };
}

/** Returns `YYYY-MM-DD`. A `dayOfMonth` past the end of the month becomes its last day. */
export function formatSeasonDate({ monthIndex, dayOfMonth }: MonthDay): string {
  const validDay = Math.min(dayOfMonth, countDaysInMonth(monthIndex));
  return new Date(Date.UTC(SEASON_YEAR, monthIndex, validDay)).toISOString().slice(0, 10);
}

export const DEFAULT_SEASON = {
  seasonStart: `${SEASON_YEAR}-05-01`,
  seasonEnd: `${SEASON_YEAR}-10-31`,
};
