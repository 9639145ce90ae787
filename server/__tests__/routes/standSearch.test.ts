import { CATEGORY_LABELS } from '@wayside/core';
import {
  createHiddenStand,
  createOwnedStand,
  createTestGoodsItem,
  createTestStand,
} from '../support/builders';
import { fetchStandNames, fetchStands } from '../support/standSearch';
import { dependencies, queryRows, setUpTestServer } from '../support/testServer';

setUpTestServer();

async function createStandWithGoods(items, fields = {}) {
  const stand = await createTestStand({ categories: ['produce'], ...fields });
  for (const item of items) {
    await createTestGoodsItem(stand, { category: 'produce', ...item });
  }
}

describe('goods items', () => {
  test.each([
    ['  SWEET   corn ', 'Sweet corn'],
    ['corn, sweet', 'Sweet corn'],
    ['jalapeno', 'Jalapeños'],
    ['crème', 'Creme fraiche'],
    ['tomato', 'Tomatoes'],
    ['tomatos', 'Tomatoes'],
    ['strawberries', 'Strawberry jam'],
    ['strawberry', 'Strawberries'],
    ['peaches', 'Peach pie'],
    ['pies', 'Peach pie'],
    ['cheeses', 'Goat cheese'],
    ['loaves', 'Sourdough loaf'],
    ['bread and butter', 'Bread & butter pickles'],
    ['z', 'Zucchini'],
    ['sweet co', 'Sweet corn'],
    ['strawberrie', 'Strawberries'],
    ['zuchini', 'Zucchini'],
    ['zuchinni', 'Zucchini'],
    ['brocolli', 'Broccoli'],
    ['cantelope', 'Cantaloupe'],
    ['rasberries', 'Raspberries'],
    ['mapel syrup', 'Maple syrup'],
    ['aples', 'Apples'],
  ])('%j finds %j', async (q, name) => {
    await createStandWithGoods([{ name }]);

    expect(await fetchStands({ q })).toMatchObject([{ matchedItem: { name } }]);
  });

  test.each([
    ['pears', 'Peas'],
    ['peas', 'Pears'],
    ['pears', 'Pearl onions'],
    ['beets', 'Beef'],
    ['beef', 'Beets'],
    ['corn', 'Acorn squash'],
    ['acorn', 'Corn'],
    ['eggs', 'Eggplant'],
    ['grapes', 'Grade A syrup'],
    ['blueberries', 'Blackberries'],
    ['butternut', 'Butter'],
    ['potatoes', 'Tomatoes'],
  ])('%j does not find %j', async (q, name) => {
    await createStandWithGoods([{ name }]);

    expect(await fetchStands({ q })).toEqual([]);
  });

  test('does not combine words of two items', async () => {
    await createStandWithGoods([{ name: 'Sweet peas' }, { name: 'Corn meal' }]);

    expect(await fetchStands({ q: 'sweet corn' })).toEqual([]);
  });

  test('does not treat a complete goods word as a prefix', async () => {
    await createStandWithGoods([{ name: 'Corn' }], { name: 'Hill Farm' });
    await createTestStand({ name: 'Corner Farm' });

    expect(await fetchStandNames({ q: 'corn' })).toEqual(['Hill Farm']);
  });

  test('corrects a typo that one owner also made', async () => {
    for (const name of ['Zuchini', 'Zucchini', 'Zucchini', 'Zucchini', 'Zucchini']) {
      await createStandWithGoods([{ name }]);
    }

    expect(await fetchStands({ q: 'zuchini' })).toHaveLength(5);
  });

  test('finds every word of a prefix that has many', async () => {
    for (let index = 0; index < 20; index++) {
      await createStandWithGoods([{ name: `Squash${index}` }]);
    }

    expect(await fetchStands({ q: 'squ' })).toHaveLength(20);
  });

  test('finds an item under the name that its owner changed it to', async () => {
    const { stand, owner } = await createOwnedStand();
    await createTestGoodsItem(stand, { name: 'Rhubarb' });

    await dependencies.database.runAsUser(owner.id, (db) =>
      db.executeStatement(`UPDATE goods_items SET name = 'Garlic'`),
    );

    expect(await fetchStands({ q: 'garlic' })).toMatchObject([{ matchedItem: { name: 'Garlic' } }]);
  });

  test('does not find a deleted item', async () => {
    await createStandWithGoods([{ name: 'Rhubarb' }]);

    await queryRows('DELETE FROM goods_items');

    expect(await fetchStands({ q: 'rhubarb' })).toEqual([]);
  });
});

describe('other fields', () => {
  test.each(["o'brien's", 'O’BRIEN', 'O´Brien', 'obriens', 'erabliere', 'obr'])(
    '%j finds a name',
    async (q) => {
      await createTestStand({ name: 'O’Brien’s Érablière' });

      expect(await fetchStands({ q })).toHaveLength(1);
    },
  );

  test('finds a word of otherGoods', async () => {
    await createTestStand({ otherGoods: 'Wreaths, goat milk soap' });

    expect(await fetchStands({ q: 'soap' })).toHaveLength(1);
  });

  test.each(Object.entries(CATEGORY_LABELS))('finds %s by the label %j', async (category, q) => {
    await createTestStand({ categories: [category] });

    expect(await fetchStands({ q })).toHaveLength(1);
  });

  test('does not find a hidden stand', async () => {
    await createTestStand({ name: 'Miller Orchard' });
    await createHiddenStand({ name: 'Miller Farm' });

    expect(await fetchStandNames({ q: 'miller' })).toEqual(['Miller Orchard']);
  });
});

describe('matchedItem', () => {
  test('prefers an item that is in stock', async () => {
    await createStandWithGoods([
      { name: 'Roma tomatoes', inStock: false },
      { name: 'Cherry tomatoes' },
    ]);

    const [stand] = await fetchStands({ q: 'tomatoes' });

    expect(stand.matchedItem.name).toBe('Cherry tomatoes');
  });

  test.each([
    ['2027-08-31T10:00', 'Summer squash'],
    ['2028-01-15T10:00', 'Winter squash'],
  ])('prefers the item that is in season at %s', async (localTime, expectedName) => {
    await createStandWithGoods([
      { name: 'Squash seedlings', seasonStart: '2027-04-01', seasonEnd: '2027-05-31' },
      { name: 'Summer squash', seasonStart: '2027-06-01', seasonEnd: '2027-08-31' },
      { name: 'Winter squash', seasonStart: '2026-10-01', seasonEnd: '2027-02-28' },
    ]);

    const [stand] = await fetchStands({ q: 'squash', localTime });

    expect(stand.matchedItem.name).toBe(expectedName);
  });

  test('is the sold-out item instead of an available partial match', async () => {
    await createStandWithGoods([{ name: 'Sweet peas' }, { name: 'Sweet corn', inStock: false }], {
      name: 'Corn Hill Farm',
    });

    const [stand] = await fetchStands({ q: 'sweet corn' });

    expect(stand.matchedItem).toMatchObject({ name: 'Sweet corn', inStock: false });
  });

  test('is set when q combines the stand name and an item', async () => {
    await createStandWithGoods([{ name: 'Kale' }, { name: 'Garlic' }], { name: 'Miller Farm' });

    const [stand] = await fetchStands({ q: 'miller garlic' });

    expect(stand.matchedItem.name).toBe('Garlic');
  });

  test('is omitted when only the stand name matches', async () => {
    await createStandWithGoods([{ name: 'Kale' }], { name: 'Miller Farm' });

    const [stand] = await fetchStands({ q: 'miller' });

    expect(stand).not.toHaveProperty('matchedItem');
  });
});

test('ignores a blank q', async () => {
  await createTestStand();

  expect(await fetchStands({ q: '  ' })).toHaveLength(1);
});

test.each([
  '%',
  '_',
  '\\',
  "'; DROP TABLE stands; --",
  'x:* | !y & (',
  '🌽',
  '玉米',
  'ﷺ'.repeat(100),
])('treats %j as text', async (q) => {
  await createTestStand();

  expect(await fetchStands({ q })).toEqual([]);
});

test('skips typo correction for a word over the 255 characters that levenshtein accepts', async () => {
  await createTestStand({ otherGoods: 'f'.repeat(300) });

  expect(await fetchStands({ q: 'ﬃ'.repeat(100) })).toEqual([]);
});
