import {
  convertHoursToRanges,
  convertSeasonToRanges,
  type IntegerRange,
  type Season,
  type WeeklyHours,
} from '@wayside/core';

function formatMultirange(ranges: IntegerRange[]): string {
  return `{${ranges.map(([start, end]) => `[${start},${end})`).join(',')}}`;
}

/** Returns the value of `stands.open_minutes`. */
export function formatOpenMinutes(hours: WeeklyHours | null | undefined): string | null {
  return hours ? formatMultirange(convertHoursToRanges(hours)) : null;
}

/** Returns the value of `stands.season_days`. */
export function formatSeasonDays(season: Season): string {
  return formatMultirange(convertSeasonToRanges(season));
}
