import fc from 'fast-check';
import { WEEKDAYS } from '../../src';

/** A fixed seed makes every run generate the same cases. */
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function formatMinuteOfDay(minuteOfDay) {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

// Times are multiples of 30 minutes, so that a generated date often equals an interval's bound.
function createTimeArbitrary(maxHalfHours) {
  return fc.nat(maxHalfHours).map((halfHours) => formatMinuteOfDay(halfHours * 30));
}

const intervalArbitrary = fc
  .record({ open: createTimeArbitrary(47), close: createTimeArbitrary(48) })
  .filter(({ open, close }) => open !== close);

export const hoursArbitrary = fc.dictionary(
  fc.constantFrom(...WEEKDAYS),
  fc.array(intervalArbitrary, { maxLength: 3 }),
);

/** A local time in the week that starts on Sunday, June 6, 2027. */
export const weekTimeArbitrary = fc
  .nat(7 * 48 - 1)
  .map((halfHours) => new Date(2027, 5, 6, 0, halfHours * 30));

/** A `YYYY-MM-DD` date in 2027 or in the leap year 2028. */
export const isoDateArbitrary = fc
  .nat(730)
  .map((dayIndex) => new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10));
