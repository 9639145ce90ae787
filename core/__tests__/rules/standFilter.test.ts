import { filterStands } from '../../src';

const SATURDAY_NOON = new Date('2027-06-05T12:00');
const YEAR_ROUND = { seasonStart: null, seasonEnd: null };
const WINTER = { seasonStart: '2026-11-01', seasonEnd: '2027-03-31' };

function buildStand(overrides = {}) {
  return {
    name: 'Birch Hollow Farm',
    categories: ['produce'],
    hours: null,
    ...YEAR_ROUND,
    ...overrides,
  };
}

function buildItem(name, overrides = {}) {
  return { name, inStock: true, ...YEAR_ROUND, ...overrides };
}

function applyFilter(stands, filter) {
  return filterStands(
    stands,
    { categories: [], hours: 'any', query: '', ...filter },
    SATURDAY_NOON,
  );
}

test('returns the same object for an unchanged stand', () => {
  const stand = buildStand();

  expect(applyFilter([stand], {})[0]).toBe(stand);
});

test('combines categories with OR', () => {
  const [eggs, honey, maple] = ['eggs', 'honey', 'maple'].map((category) =>
    buildStand({ categories: [category] }),
  );

  expect(applyFilter([eggs, honey, maple], { categories: ['eggs', 'honey'] })).toEqual([
    eggs,
    honey,
  ]);
});

test.each([
  ['open_now', 'Open'],
  ['unknown', 'Unknown'],
])('hours %s keeps only the stand named %s', (hours, name) => {
  const stands = [
    buildStand({ name: 'Open', hours: { 6: [{ open: '09:00', close: '17:00' }] } }),
    buildStand({ name: 'Closed', hours: { 1: [{ open: '09:00', close: '17:00' }] } }),
    buildStand({ name: 'Unknown' }),
    buildStand({ name: 'Out of season', ...WINTER }),
  ];

  expect(applyFilter(stands, { hours })).toMatchObject([{ name }]);
});

describe('query', () => {
  test.each([
    ["  O'BRIEN erab", { name: 'O’Brien’s Érablière' }],
    ['baked goods', { categories: ['baked_goods'] }],
    ['soap', { otherGoods: 'Wreaths, goat milk soap' }],
    ['strawberries', { goods: [buildItem('Strawberry jam')] }],
    ['tomatos', { goods: [buildItem('Tomatoes')] }],
    ['garlic', { matchedItem: buildItem('Garlic') }],
  ])('%j finds a stand with %j', (query, fields) => {
    expect(applyFilter([buildStand(fields)], { query })).toHaveLength(1);
  });

  test.each([
    ['corn', 'Acorn squash'],
    ['eggs', 'Eggplant'],
    ['peas', 'Pears'],
    ['?!', 'Kale'],
  ])('%j does not find %j', (query, name) => {
    expect(applyFilter([buildStand({ goods: [buildItem(name)] })], { query })).toEqual([]);
  });
});

describe('matchedItem', () => {
  test.each([
    ['out of stock', { inStock: false }],
    ['out of season', WINTER],
  ])('prefers an available item to one that is %s', (_title, overrides) => {
    const goods = [buildItem('Acorn squash', overrides), buildItem('Summer squash')];

    const [stand] = applyFilter([buildStand({ goods })], { query: 'squash' });

    expect(stand.matchedItem.name).toBe('Summer squash');
  });

  test('is the sold-out item when no other matches', () => {
    const item = buildItem('Garlic', { inStock: false });

    const [stand] = applyFilter([buildStand({ goods: [item] })], { query: 'garlic' });

    expect(stand.matchedItem).toBe(item);
  });

  test.each(['', 'birch'])('of an earlier search is cleared by the query %j', (query) => {
    const [stand] = applyFilter([buildStand({ matchedItem: buildItem('Garlic') })], { query });

    expect(stand.matchedItem).toBeUndefined();
  });
});
