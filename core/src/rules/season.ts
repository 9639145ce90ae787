import { findContainingRange, type IntegerRange, mergeRanges } from './ranges';

// Days are numbered in a leap year, so that a month and day have the same number in every year.
const LEAP_YEAR = 2000;
const DAYS_PER_LEAP_YEAR = 366;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Inclusive `YYYY-MM-DD` dates whose year is ignored. Both are null for a year-round season. */
export interface Season {
  seasonStart: string | null;
  seasonEnd: string | null;
}

function calculateDayOfYear(monthIndex: number, dayOfMonth: number): number {
  const elapsedMs = Date.UTC(LEAP_YEAR, monthIndex, dayOfMonth) - Date.UTC(LEAP_YEAR, 0, 1);
  return elapsedMs / MILLISECONDS_PER_DAY;
}

/** Returns the zero-based day of year of a string that starts with `YYYY-MM-DD`. */
export function parseDayOfYear(isoDate: string): number {
  return calculateDayOfYear(Number(isoDate.slice(5, 7)) - 1, Number(isoDate.slice(8, 10)));
}

/** Returns the zero-based day-of-year ranges that are in season. */
export function convertSeasonToRanges({ seasonStart, seasonEnd }: Season): IntegerRange[] {
  if (seasonStart === null || seasonEnd === null) {
    return [[0, DAYS_PER_LEAP_YEAR]];
  }
  const start = parseDayOfYear(seasonStart);
  const end = parseDayOfYear(seasonEnd) + 1;
  if (start < end) {
    return [[start, end]];
  }
  return mergeRanges([
    [0, end],
    [start, DAYS_PER_LEAP_YEAR],
  ]);
}

export function isInSeason(season: Season, date: Date): boolean {
  const dayOfYear = calculateDayOfYear(date.getMonth(), date.getDate());
  return findContainingRange(convertSeasonToRanges(season), dayOfYear) !== undefined;
}
