import { subMinutes } from 'date-fns/subMinutes';
import fc from 'fast-check';
import { formatLocalTime, getOpenStatus, isStandOpen, WEEKDAYS } from '../../src';
import { hoursArbitrary, PROPERTY_OPTIONS, weekTimeArbitrary } from '../support/properties';

const ALL_DAY = [{ open: '00:00', close: '24:00' }];
const SATURDAY_NOON = new Date('2027-06-05T12:00');
const SATURDAY_EVENING = new Date('2027-06-05T18:00');

function buildSchedule(overrides = {}) {
  return {
    hours: { 6: [{ open: '09:00', close: '17:00' }] },
    seasonStart: null,
    seasonEnd: null,
    ...overrides,
  };
}

function isInAnyInterval(hours, date) {
  const time = formatLocalTime(date).slice(11);
  const intervals = hours[date.getDay()] ?? [];
  const previousDayIntervals = hours[(date.getDay() + 6) % 7] ?? [];
  return (
    intervals.some(({ open, close }) => open <= time && (time < close || close < open)) ||
    previousDayIntervals.some(({ open, close }) => close < open && time < close)
  );
}

describe('getOpenStatus', () => {
  test('is unknown without hours', () => {
    expect(getOpenStatus(buildSchedule({ hours: null }), SATURDAY_NOON)).toEqual({
      state: 'unknown',
    });
  });

  test('is out of season during opening hours outside the season', () => {
    const schedule = buildSchedule({ seasonStart: '2027-07-01', seasonEnd: '2027-09-30' });

    expect(getOpenStatus(schedule, SATURDAY_NOON)).toEqual({ state: 'out_of_season' });
  });

  test('returns the closing time while open', () => {
    expect(getOpenStatus(buildSchedule(), SATURDAY_NOON)).toEqual({
      state: 'open',
      closesAt: new Date('2027-06-05T17:00'),
    });
  });

  test('returns a closing time in the next week when Saturday continues into Sunday', () => {
    const schedule = buildSchedule({ hours: { 6: ALL_DAY, 0: ALL_DAY } });

    expect(getOpenStatus(schedule, SATURDAY_NOON).closesAt).toEqual(new Date('2027-06-07T00:00'));
  });

  test.each(['2027-06-05T23:59', '2027-06-06T00:00'])(
    'has no closing time at %s when always open',
    (localTime) => {
      const hours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, ALL_DAY]));

      expect(getOpenStatus(buildSchedule({ hours }), new Date(localTime))).toEqual({
        state: 'open',
        closesAt: null,
      });
    },
  );

  test('returns next week’s opening time after the last closing of the week', () => {
    expect(getOpenStatus(buildSchedule(), SATURDAY_EVENING)).toEqual({
      state: 'closed',
      opensAt: new Date('2027-06-12T09:00'),
    });
  });

  test('has no opening time when the season ends first', () => {
    const schedule = buildSchedule({ seasonStart: '2027-05-01', seasonEnd: '2027-06-10' });

    expect(getOpenStatus(schedule, SATURDAY_EVENING)).toEqual({ state: 'closed', opensAt: null });
  });

  test('has no opening time when every day is closed', () => {
    expect(getOpenStatus(buildSchedule({ hours: {} }), SATURDAY_NOON)).toEqual({
      state: 'closed',
      opensAt: null,
    });
  });

  test('returns a time at which the state changes for any hours', () => {
    const property = fc.property(hoursArbitrary, weekTimeArbitrary, (hours, date) => {
      const { state, closesAt, opensAt } = getOpenStatus(buildSchedule({ hours }), date);
      const changesAt = closesAt ?? opensAt;
      fc.pre(Boolean(changesAt));

      expect(isInAnyInterval(hours, subMinutes(changesAt, 1))).toBe(state === 'open');
      expect(isInAnyInterval(hours, changesAt)).toBe(state === 'closed');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isStandOpen', () => {
  test('includes the opening time', () => {
    expect(isStandOpen(buildSchedule(), new Date('2027-06-05T09:00'))).toBe(true);
  });

  test('excludes the closing time', () => {
    expect(isStandOpen(buildSchedule(), new Date('2027-06-05T17:00'))).toBe(false);
  });

  test('returns false when the hours are unknown', () => {
    expect(isStandOpen(buildSchedule({ hours: null }), SATURDAY_NOON)).toBe(false);
  });

  test('equals a direct comparison with the intervals for any hours', () => {
    const property = fc.property(hoursArbitrary, weekTimeArbitrary, (hours, date) => {
      expect(isStandOpen(buildSchedule({ hours }), date)).toBe(isInAnyInterval(hours, date));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
