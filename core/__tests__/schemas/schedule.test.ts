import fc from 'fast-check';
import * as v from 'valibot';
import { hoursSchema, isSeasonComplete, MAX_INTERVALS_PER_DAY } from '../../src';
import { hoursArbitrary, PROPERTY_OPTIONS } from '../support/properties';

const INTERVAL = { open: '09:00', close: '17:00' };

describe('hoursSchema', () => {
  test('returns any valid hours unchanged', () => {
    const property = fc.property(hoursArbitrary, (hours) => {
      expect(v.parse(hoursSchema, hours)).toEqual(hours);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['an array', []],
    ['weekday 7', { 7: [INTERVAL] }],
    ['an opening time of 24:00', { 1: [{ ...INTERVAL, open: '24:00' }] }],
    ['a closing time after 24:00', { 1: [{ ...INTERVAL, close: '24:01' }] }],
    ['a time without a leading zero', { 1: [{ ...INTERVAL, open: '9:00' }] }],
    ['equal opening and closing times', { 1: [{ open: '09:00', close: '09:00' }] }],
    ['too many intervals', { 1: Array(MAX_INTERVALS_PER_DAY + 1).fill(INTERVAL) }],
  ])('rejects %s', (_description, hours) => {
    expect(v.is(hoursSchema, hours)).toBe(false);
  });
});

describe('isSeasonComplete', () => {
  test.each([
    ['2027-05-01', '2027-10-31', true],
    [null, null, true],
    [undefined, undefined, true],
    ['2027-05-01', null, false],
    [undefined, '2027-10-31', false],
    [null, undefined, false],
  ])('for %p and %p returns %p', (seasonStart, seasonEnd, expected) => {
    expect(isSeasonComplete({ seasonStart, seasonEnd })).toBe(expected);
  });
});
