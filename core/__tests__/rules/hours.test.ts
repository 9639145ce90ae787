import fc from 'fast-check';
import {
  convertHoursToRanges,
  getMinuteOfWeek,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  parseMinuteOfDay,
} from '../../src';
import { hoursArbitrary, PROPERTY_OPTIONS } from '../support/properties';

describe('parseMinuteOfDay', () => {
  test.each([
    ['00:00', 0],
    ['09:05', 545],
    ['24:00', 1440],
  ])('parses %s as %i', (time, expected) => {
    expect(parseMinuteOfDay(time)).toBe(expected);
  });
});

describe('getMinuteOfWeek', () => {
  test('starts at midnight on Sunday', () => {
    expect(getMinuteOfWeek(new Date('2027-06-06T00:00'))).toBe(0);
  });

  test('ends at 23:59 on Saturday', () => {
    expect(getMinuteOfWeek(new Date('2027-06-05T23:59'))).toBe(MINUTES_PER_WEEK - 1);
  });
});

describe('convertHoursToRanges', () => {
  test('returns no range when every day is missing', () => {
    expect(convertHoursToRanges({})).toEqual([]);
  });

  test('converts 00:00 to 24:00 to the whole day', () => {
    expect(convertHoursToRanges({ 1: [{ open: '00:00', close: '24:00' }] })).toEqual([
      [MINUTES_PER_DAY, 2 * MINUTES_PER_DAY],
    ]);
  });

  test('extends an interval that closes before it opens into the next day', () => {
    expect(convertHoursToRanges({ 0: [{ open: '22:00', close: '02:00' }] })).toEqual([
      [22 * 60, 26 * 60],
    ]);
  });

  test('wraps an overnight Saturday interval to the start of the week', () => {
    expect(convertHoursToRanges({ 6: [{ open: '23:00', close: '01:00' }] })).toEqual([
      [0, 60],
      [MINUTES_PER_WEEK - 60, MINUTES_PER_WEEK],
    ]);
  });

  test('returns strictly ascending bounds within the week for any hours', () => {
    const property = fc.property(hoursArbitrary, (hours) => {
      const bounds = convertHoursToRanges(hours).flat();

      const expected = [...new Set(bounds)]
        .filter((bound) => bound >= 0 && bound <= MINUTES_PER_WEEK)
        .sort((a, b) => a - b);
      expect(bounds).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
