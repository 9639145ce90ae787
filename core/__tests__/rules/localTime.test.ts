import fc from 'fast-check';
import { formatLocalDate, formatLocalTime, getMinuteOfWeek, parseLocalTime } from '../../src';
import { PROPERTY_OPTIONS, weekTimeArbitrary } from '../support/properties';

describe('formatLocalDate', () => {
  test('formats the local calendar date', () => {
    expect(formatLocalDate(new Date(2027, 0, 5, 23, 59))).toBe('2027-01-05');
  });
});

describe('formatLocalTime', () => {
  test('formats the local 24-hour clock without seconds', () => {
    expect(formatLocalTime(new Date(2027, 5, 5, 15, 4, 59))).toBe('2027-06-05T15:04');
  });
});

describe('parseLocalTime', () => {
  test('returns the minute of the week and the day of the year', () => {
    expect(parseLocalTime('2027-01-03T10:30')).toEqual({ minuteOfWeek: 630, dayOfYear: 2 });
  });

  test('keeps a time that daylight saving skips in North America', () => {
    expect(parseLocalTime('2027-03-14T02:30').minuteOfWeek).toBe(150);
  });

  test('returns the device’s minute of the week for any formatted time', () => {
    const property = fc.property(weekTimeArbitrary, (date) => {
      expect(parseLocalTime(formatLocalTime(date)).minuteOfWeek).toBe(getMinuteOfWeek(date));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
