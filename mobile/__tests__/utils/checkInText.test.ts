import { describeCheckIn, summarizeCheckIns } from '../../src/utils/checkInText';
import { buildCheckIn } from '../support/builders';
import { NOW } from '../support/fixedClock';

function getLines(...checkInFields) {
  return summarizeCheckIns(checkInFields.map(buildCheckIn), NOW).map((line) => line.text);
}

test.each([
  [{ categories: ['eggs'] }, 'A visitor saw eggs 2 hours ago'],
  [
    { categories: ['baked_goods', 'other'] },
    'A visitor saw baked goods and other goods 2 hours ago',
  ],
  [{ categories: [] }, 'A visitor found it open 2 hours ago'],
  [{ isOpen: false }, 'A visitor found it closed 2 hours ago'],
])('describes %j as "%s"', (fields, expectedText) => {
  expect(describeCheckIn(buildCheckIn(fields), NOW)).toBe(expectedText);
});

test('counts the past week’s closed check-ins in one line', () => {
  expect(getLines({ isOpen: false }, { ageHours: 24 }, { isOpen: false, ageHours: 72 })).toEqual([
    '2 visitors found it closed this week',
    'A visitor found it open yesterday',
  ]);
});

test('does not count a closed check-in of 7 days ago as this week’s', () => {
  expect(getLines({ isOpen: false }, { isOpen: false, ageHours: 7 * 24 })).toEqual([
    'A visitor found it closed 2 hours ago',
  ]);
});

test('counts a visitor who found it closed twice as one', () => {
  expect(getLines({ isOpen: false }, { isOpen: false, isRepeated: true, ageHours: 48 })).toEqual([
    'A visitor found it closed 2 hours ago',
  ]);
});

test('omits a cached check-in that is 14 days old', () => {
  expect(getLines({ ageHours: 14 * 24 })).toEqual([]);
});

test('keeps only the newest of equal observations', () => {
  expect(getLines({ ageHours: 2 }, { ageHours: 48 })).toEqual([
    'A visitor found it open 2 hours ago',
  ]);
});

test('returns at most three lines', () => {
  const checkIns = ['eggs', 'honey', 'maple', 'flowers'].map((category) => ({
    categories: [category],
  }));

  expect(getLines(...checkIns)).toHaveLength(3);
});
