import * as v from 'valibot';
import { MAX_INTERVALS_PER_DAY } from '../limits';
import { WEEKDAYS, type WeeklyHours } from '../rules/hours';
import type { Season } from '../rules/season';
import { createEnumSchema, dateSchema } from './fields';

const TIME_MESSAGE = 'must be a time in HH:MM format';
const HOURS_MESSAGE = 'must be an object keyed by weekday, 0 to 6';

const timeSchema = v.pipe(v.string(TIME_MESSAGE), v.isoTime(TIME_MESSAGE));

const intervalSchema = v.pipe(
  v.object({ open: timeSchema, close: v.union([timeSchema, v.literal('24:00')], TIME_MESSAGE) }),
  v.check(({ open, close }) => open !== close, 'Choose different opening and closing times.'),
);

export const hoursSchema = v.pipe(
  // v.record accepts an array, which would turn `[]` into "closed every day".
  v.custom<WeeklyHours>((input) => !Array.isArray(input), HOURS_MESSAGE),
  v.record(
    createEnumSchema(WEEKDAYS),
    v.pipe(
      v.array(intervalSchema, 'must be an array'),
      v.maxLength(MAX_INTERVALS_PER_DAY, `must have at most ${MAX_INTERVALS_PER_DAY} intervals`),
    ),
    HOURS_MESSAGE,
  ),
);

export const seasonEntries = {
  seasonStart: v.nullish(dateSchema),
  seasonEnd: v.nullish(dateSchema),
};

export const INCOMPLETE_SEASON_MESSAGE = 'Choose both the first and the last day of the season.';

/** True when `seasonStart` and `seasonEnd` are both dates, both null or both omitted. */
export function isSeasonComplete({ seasonStart, seasonEnd }: Partial<Season>): boolean {
  return seasonStart === seasonEnd || Boolean(seasonStart && seasonEnd);
}
