import { createHiddenStand, createTestGoodsItem, createTestStand } from '../support/builders';
import { requestAsGuest, setUpTestServer } from '../support/testServer';

setUpTestServer();

const PEACHAM_BBOX = '-72.3,44.2,-72.1,44.4';
const OREGON = { lat: 44.9, lng: -123 };

async function fetchSuggestions(q) {
  const response = await requestAsGuest()
    .get('/search/suggestions')
    .query({ q, bbox: PEACHAM_BBOX })
    .expect(200);
  return response.body;
}

test('lists each goods name once, most common first', async () => {
  for (const name of ['Cherry tomatoes', 'Tomatoes', 'Tomatoes', 'tomato', 'Kale']) {
    await createTestGoodsItem(await createTestStand(), { name });
  }

  const { goods } = await fetchSuggestions('tom');

  expect(goods).toEqual([{ name: 'Tomatoes' }, { name: 'Cherry tomatoes' }]);
});

test('completes a word that is already a goods word', async () => {
  const stand = await createTestStand();
  await createTestGoodsItem(stand, { name: 'Straw' });
  await createTestGoodsItem(stand, { name: 'Strawberries' });

  const { goods } = await fetchSuggestions('straw');

  expect(goods).toEqual([{ name: 'Straw' }, { name: 'Strawberries' }]);
});

test('omits goods far from bbox', async () => {
  await createTestGoodsItem(await createTestStand(OREGON), { name: 'Hazelnuts' });

  expect((await fetchSuggestions('hazel')).goods).toEqual([]);
});

test('lists stands by name at any distance, nearest first', async () => {
  await createTestStand({ name: 'Miller Orchard', ...OREGON });
  await createTestStand({ name: 'Miller’s Farm' });

  const { stands } = await fetchSuggestions('mill');

  expect(stands.map((stand) => stand.name)).toEqual(['Miller’s Farm', 'Miller Orchard']);
});

test('omits a stand that matches only by its goods', async () => {
  await createTestGoodsItem(await createTestStand(), { name: 'Garlic' });

  expect((await fetchSuggestions('garlic')).stands).toEqual([]);
});

test.each(['goods', 'stands'])('returns at most 5 %s', async (group) => {
  for (let index = 0; index < 6; index++) {
    const name = `Apple ${index}`;
    await createTestGoodsItem(await createTestStand({ name }), { name });
  }

  expect((await fetchSuggestions('apple'))[group]).toHaveLength(5);
});

test('discloses nothing about a hidden stand', async () => {
  await createTestStand({ otherGoods: 'garlic' });
  await createTestGoodsItem(await createHiddenStand({ name: 'Garlic Farm' }), { name: 'Garlic' });

  expect(await fetchSuggestions('garlic')).toEqual({ goods: [], stands: [] });
});

test('returns nothing for a blank q', async () => {
  await createTestStand();

  expect(await fetchSuggestions(' ')).toEqual({ goods: [], stands: [] });
});
