import { describeOpenStatus } from '../../src/utils/openStatusText';

const SATURDAY_MORNING = new Date(2027, 5, 5, 10, 30);

function buildSchedule(weekdays, open, close) {
  const hours = Object.fromEntries(weekdays.map((weekday) => [weekday, [{ open, close }]]));
  return { hours, seasonStart: null, seasonEnd: null };
}

// Some ICU versions put a narrow no-break space before AM and PM.
function getStatusText(schedule) {
  return describeOpenStatus(schedule, SATURDAY_MORNING).text.replace(/\s/g, ' ');
}

test.each([
  ['Open until 6 PM', [6], '08:00', '18:00'],
  ['Closes soon · 11 AM', [6], '08:00', '11:00'],
  ['Open 24 hours', [0, 1, 2, 3, 4, 5, 6], '00:00', '24:00'],
  ['Closed · opens 3 PM', [6], '15:00', '18:00'],
  ['Closed · opens tomorrow 9 AM', [0], '09:00', '18:00'],
  ['Closed · opens Tuesday 9 AM', [2], '09:00', '18:00'],
  ['Closed · opens next Saturday 7 AM', [6], '07:00', '10:00'],
])('says "%s" for weekdays %j from %s to %s', (expected, weekdays, open, close) => {
  expect(getStatusText(buildSchedule(weekdays, open, close))).toBe(expected);
});

test('says "Hours unknown" without hours', () => {
  expect(getStatusText({ hours: null, seasonStart: null, seasonEnd: null })).toBe('Hours unknown');
});

test('names the month in which the season starts', () => {
  const schedule = { hours: null, seasonStart: '2000-11-01', seasonEnd: '2000-03-31' };

  expect(getStatusText(schedule)).toBe('Closed for the season · back in November');
});
