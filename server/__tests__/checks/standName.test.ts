import { areStandNamesSimilar, normalizeStandName } from '../../src/checks/standName';

describe('normalizeStandName', () => {
  test.each([
    ['Miller’s Farm Stand', 'millers'],
    ['MILLER FAMILY FARM, LLC', 'miller'],
    ['Ferme Bélanger', 'belanger'],
    ['Farmington Market', 'farmington'],
    ['The Farm Stand', ''],
  ])('reduces %p to %p', (name, expected) => {
    expect(normalizeStandName(name)).toBe(expected);
  });
});

describe('areStandNamesSimilar', () => {
  test.each([
    ["Miller's Farm Stand", 'MILLER FAMILY FARM'],
    ['Maple Hill Eggs', 'Eggs, Maple Hill'],
    ['Sunnybrook Orchard', 'Sunybrook Orchards'],
  ])('matches %p and %p', (a, b) => {
    expect(areStandNamesSimilar(a, b)).toBe(true);
  });

  test('does not match names that share only generic words', () => {
    expect(areStandNamesSimilar("Miller's Farm Stand", "Yoder's Farm Stand")).toBe(false);
  });

  test.each([
    ['Farm Stand', 'Yoder'],
    ['Yoder', 'Farm Stand'],
  ])('matches %p and %p because one is only generic words', (a, b) => {
    expect(areStandNamesSimilar(a, b)).toBe(true);
  });

  test('matches names that share 4 of 8 trigrams', () => {
    expect(areStandNamesSimilar('Oak', 'Oak Run')).toBe(true);
  });

  test('does not match names that share 4 of 9 trigrams', () => {
    expect(areStandNamesSimilar('Oak', 'Oak Hill')).toBe(false);
  });
});
