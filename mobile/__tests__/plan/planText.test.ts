import { addHours } from 'date-fns/addHours';
import { describeArrival, describeClosure, formatRouteTotals } from '../../src/utils/plan/planText';
import { buildDailyHours, buildStand } from '../support/builders';
import { NOW } from '../support/fixedClock';

function describeClosureAtNoon(fields) {
  return describeClosure(buildStand(fields), addHours(NOW, 2), NOW);
}

test.each([
  [20, '12 km · 1 min'],
  [2460, '12 km · 41 min'],
  [3590, '12 km · 1h 0m'],
  [7500, '12 km · 2h 5m'],
])('formats a drive of %i seconds as "%s"', (totalSeconds, expectedText) => {
  expect(formatRouteTotals({ totalMeters: 12_000, totalSeconds }, 'kilometers')).toBe(expectedText);
});

test('gives no clock time for an arrival more than a day away', () => {
  const arrival = { arrivesAt: addHours(NOW, 30), legMeters: 900_000 };

  expect(describeArrival(arrival, NOW, 'kilometers')).toBe('900 km · over a day away');
});

test.each([
  ['09:00', '12:00', /^Closes before you arrive$/],
  ['14:00', '18:00', /^Closed until 2\sPM$/],
  ['06:00', '09:00', /^Closed when you arrive$/],
])('warns about a noon arrival at a stand open from %s to %s', (open, close, expectedText) => {
  expect(describeClosureAtNoon({ hours: buildDailyHours(open, close) })).toMatch(expectedText);
});

test('warns about a stand that is out of season', () => {
  const season = { seasonStart: '2026-11-01', seasonEnd: '2027-03-31' };

  expect(describeClosureAtNoon(season)).toBe('Closed for the season');
});

test('does not warn about a stand that opens before the arrival', () => {
  expect(describeClosureAtNoon({ hours: buildDailyHours('11:00', '18:00') })).toBeNull();
});

test('does not warn about unknown hours', () => {
  expect(describeClosureAtNoon({ hours: null })).toBeNull();
});
