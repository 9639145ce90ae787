import {
  formatAge,
  formatFullDay,
  formatHoursTime,
  formatMonth,
  formatMonthAndDay,
  formatTime,
  formatWeekday,
} from '../../src/utils/timeText';

test.each([
  ['18:00', /^6\sPM$/],
  ['09:30', /^9:30\sAM$/],
  ['24:00', /^12\sAM$/],
])('formats the hours value %s', (time, expected) => {
  expect(formatHoursTime(time)).toMatch(expected);
});

test('formats the wall-clock time of a date', () => {
  expect(formatTime(new Date(2027, 5, 5, 14, 5))).toMatch(/^2:05\sPM$/);
});

test('formats weekday 0 as Sunday', () => {
  expect(formatWeekday(0)).toBe('Sunday');
});

test.each([
  ['November', formatMonth],
  ['November 1', formatMonthAndDay],
  ['Monday, November 1', formatFullDay],
])('formats 2027-11-01 as "%s"', (expected, formatDate) => {
  expect(formatDate('2027-11-01')).toBe(expected);
});

test.each([
  ['2027-06-05T10:31', 'just now'],
  ['2027-06-05T10:29', '1 minute ago'],
  ['2027-06-05T08:30', '2 hours ago'],
  ['2027-06-04T23:30', '11 hours ago'],
  ['2027-06-04T09:00', 'yesterday'],
  ['2027-06-02T09:00', '3 days ago'],
  ['2027-03-01T09:00', '3 months ago'],
  ['2025-06-05T09:00', 'over a year ago'],
])('formats the age of %s at 2027-06-05T10:30 as "%s"', (timestamp, expected) => {
  expect(formatAge(timestamp, new Date('2027-06-05T10:30'))).toBe(expected);
});
