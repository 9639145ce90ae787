import fc from 'fast-check';
import { convertSeasonToRanges, isInSeason, parseDayOfYear } from '../../src';
import { isoDateArbitrary, PROPERTY_OPTIONS } from '../support/properties';

const SUMMER = { seasonStart: '2020-05-01', seasonEnd: '2020-10-31' };
const WINTER = { seasonStart: '2026-11-01', seasonEnd: '2027-03-31' };

describe('parseDayOfYear', () => {
  test('numbers a date equally in leap and common years', () => {
    expect(parseDayOfYear('2027-03-01')).toBe(parseDayOfYear('2028-03-01'));
  });
});

describe('convertSeasonToRanges', () => {
  test('covers the year when no dates are set', () => {
    expect(convertSeasonToRanges({ seasonStart: null, seasonEnd: null })).toEqual([[0, 366]]);
  });

  test('covers the year when the season ends the day before it starts', () => {
    expect(convertSeasonToRanges({ seasonStart: '2027-06-02', seasonEnd: '2028-06-01' })).toEqual([
      [0, 366],
    ]);
  });

  test('covers one day when both dates are equal', () => {
    expect(convertSeasonToRanges({ seasonStart: '2027-01-02', seasonEnd: '2027-01-02' })).toEqual([
      [1, 2],
    ]);
  });
});

describe('isInSeason', () => {
  test.each([
    ['2027-04-30T23:59', false],
    ['2027-05-01T00:00', true],
    ['2027-10-31T23:59', true],
    ['2027-11-01T00:00', false],
  ])('at %s returns %s for May to October of an earlier year', (localTime, expected) => {
    expect(isInSeason(SUMMER, new Date(localTime))).toBe(expected);
  });

  test('includes January in a season from November to March', () => {
    expect(isInSeason(WINTER, new Date('2030-01-15T12:00'))).toBe(true);
  });

  test('equals a comparison of month and day for any dates', () => {
    const property = fc.property(
      isoDateArbitrary,
      isoDateArbitrary,
      isoDateArbitrary,
      (seasonStart, seasonEnd, date) => {
        const [start, end, day] = [seasonStart, seasonEnd, date].map((value) => value.slice(5));
        const expected = start <= end ? start <= day && day <= end : start <= day || day <= end;

        expect(isInSeason({ seasonStart, seasonEnd }, new Date(`${date}T12:00`))).toBe(expected);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
