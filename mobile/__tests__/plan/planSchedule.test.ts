import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { countCashOnlyStops, scheduleStops } from '../../src/utils/plan/planSchedule';
import { DEFAULT_POSITION } from '../support/fakeAdapters';
import { NOW } from '../support/fixedClock';
import { buildStop, buildUnlistedStop } from '../support/planBuilders';

function getArrivalMinutes(stops, userPosition = null) {
  return scheduleStops(stops, userPosition, NOW).map(
    ({ arrival }) =>
      arrival && differenceInMinutes(arrival.arrivesAt, NOW, { roundingMethod: 'round' }),
  );
}

test('starts the drive at the position of the user', () => {
  expect(getArrivalMinutes([buildStop('Birch', { latOffset: 0.1 })], DEFAULT_POSITION)).toEqual([
    16,
  ]);
});

test('starts at the first stop without a position', () => {
  expect(getArrivalMinutes([buildStop('Birch', { latOffset: 0.1 })])).toEqual([0]);
});

test('starts at the last visited stop without a position', () => {
  const stops = [buildStop('Alder', { visited: true }), buildStop('Birch', { latOffset: 0.1 })];

  expect(getArrivalMinutes(stops)).toEqual([null, 16]);
});

test('allows 10 minutes at each stop', () => {
  const stops = [buildStop('Alder'), buildStop('Birch'), buildStop('Cedar')];

  expect(getArrivalMinutes(stops)).toEqual([0, 10, 20]);
});

test('allows no time for an unlisted stop', () => {
  const stops = [buildStop('Alder'), buildUnlistedStop(), buildStop('Birch')];

  expect(getArrivalMinutes(stops)).toEqual([0, null, 10]);
});

test.each([
  [{ payment: ['cash'] }, 1],
  [{ payment: ['cash', 'honor_box'] }, 1],
  [{ payment: ['cash', 'card'] }, 0],
  [{ payment: ['honor_box', 'app'] }, 0],
  [{ payment: [] }, 0],
  [{ payment: ['cash'], visited: true }, 0],
])('a stop with %j gives a cash-only count of %i', (fields, expectedCount) => {
  expect(countCashOnlyStops([buildStop('Alder', fields)])).toBe(expectedCount);
});
