import { randomUUID } from 'node:crypto';
import { MAX_GOODS_ITEMS, QUEUE_DELAY_HEADER } from '@wayside/core';
import { subDays } from 'date-fns';
import {
  addOwner,
  createMergedStand,
  createOwnedStand,
  createTestGoodsItem,
  createTestStand,
  createTestUser,
} from '../support/builders';
import { DAY_SECONDS, getAgeHours } from '../support/dates';
import { fetchStand } from '../support/requests';
import { requestAs, setUpTestServer } from '../support/testServer';

const SWEET_CORN = { name: 'Sweet corn', category: 'produce' };

setUpTestServer();

let stand;
let owner;
let goodsPath;
let itemPath;

beforeEach(async () => {
  const updatedAt = subDays(new Date(), 10);
  ({ stand, owner } = await createOwnedStand({ updatedAt }));
  const item = await createTestGoodsItem(stand, { updatedAt, stockUpdatedAt: updatedAt });
  goodsPath = `/stands/${stand.id}/goods`;
  itemPath = `${goodsPath}/${item.id}`;
});

function requestWithDelay(user, delaySeconds) {
  return requestAs(user).set(QUEUE_DELAY_HEADER, String(delaySeconds));
}

function sendStockChange(user, inStock, delaySeconds = 0) {
  return requestWithDelay(user, delaySeconds).patch(itemPath).send({ inStock }).expect(200);
}

describe('POST /stands/:id/goods', () => {
  test('creates an item with its note and season', async () => {
    const item = {
      ...SWEET_CORN,
      note: 'Bicolor',
      seasonStart: '2027-07-15',
      seasonEnd: '2027-09-30',
    };

    const response = await requestAs(owner).post(goodsPath).send(item).expect(201);

    expect(response.body).toMatchObject({ ...item, inStock: true });
  });

  test.each([
    ['produce', ['eggs', 'produce']],
    ['eggs', ['eggs']],
  ])('gives the stand the category %s exactly once', async (category, expectedCategories) => {
    await requestAs(owner).post(goodsPath).send({ name: 'Special', category });

    expect((await fetchStand(stand)).categories).toEqual(expectedCategories);
  });

  test('returns 200 for a replay', async () => {
    const item = { ...SWEET_CORN, id: randomUUID() };
    await requestAs(owner).post(goodsPath).send(item);

    await requestAs(owner).post(goodsPath).send(item).expect(200);
  });

  test('dates a delayed item to when the owner added it', async () => {
    const response = await requestWithDelay(owner, DAY_SECONDS).post(goodsPath).send(SWEET_CORN);

    expect(getAgeHours(response.body.stockUpdatedAt)).toBe(24);
  });

  test('adds the item to the target of a merged stand', async () => {
    const mergedStand = await createMergedStand(stand);

    await requestAs(owner).post(`/stands/${mergedStand.id}/goods`).send(SWEET_CORN);

    expect((await fetchStand(stand)).goods.at(-1)).toMatchObject(SWEET_CORN);
  });

  test('refuses an item beyond MAX_GOODS_ITEMS', async () => {
    for (let itemCount = 1; itemCount < MAX_GOODS_ITEMS - 1; itemCount++) {
      await createTestGoodsItem(stand);
    }
    await requestAs(owner).post(goodsPath).send(SWEET_CORN).expect(201);

    const response = await requestAs(owner).post(goodsPath).send(SWEET_CORN);

    expect(response.body.error.code).toBe('too_many_goods');
  });

  test('returns 422 for a severe word', async () => {
    await requestAs(owner)
      .post(goodsPath)
      .send({ ...SWEET_CORN, note: 'Fuck off' })
      .expect(422);
  });
});

describe('PATCH /stands/:id/goods/:itemId', () => {
  test('shows a sold-out item to guests', async () => {
    await sendStockChange(owner, false);

    expect((await fetchStand(stand)).goods).toMatchObject([{ inStock: false }]);
  });

  test('refreshes the stand', async () => {
    const response = await sendStockChange(owner, false);

    expect((await fetchStand(stand)).updatedAt).toBe(response.body.stockUpdatedAt);
  });

  test('refreshes the stock flag', async () => {
    const response = await sendStockChange(owner, false);

    expect(getAgeHours(response.body.stockUpdatedAt)).toBe(0);
  });

  test('does not refresh the stock flag of a renamed item', async () => {
    const response = await requestAs(owner).patch(itemPath).send({ name: 'Duck eggs' });

    expect(response.body).toMatchObject({
      name: 'Duck eggs',
      stockUpdatedAt: stand.updatedAt.toISOString(),
    });
  });

  test('adds a new category to the stand', async () => {
    await requestAs(owner).patch(itemPath).send({ category: 'other' });

    expect((await fetchStand(stand)).categories).toEqual(['eggs', 'other']);
  });

  test('returns 422 for a severe word', async () => {
    await requestAs(owner).patch(itemPath).send({ name: 'Fuck off' }).expect(422);
  });

  test('returns 404 for an item of another stand', async () => {
    const otherItem = await createTestGoodsItem(await createTestStand());

    await requestAs(owner)
      .patch(`${goodsPath}/${otherItem.id}`)
      .send({ inStock: false })
      .expect(404);
  });

  test('returns 404 for a deleted item', async () => {
    await requestAs(owner).delete(itemPath);

    await requestAs(owner).patch(itemPath).send({ inStock: false }).expect(404);
  });
});

describe('a delayed stock change', () => {
  test('does not override a newer one', async () => {
    const restock = await sendStockChange(owner, true, DAY_SECONDS);

    const response = await sendStockChange(owner, false, 2 * DAY_SECONDS);

    expect(response.body).toEqual(restock.body);
  });

  test('carries the time at which the owner made it', async () => {
    const response = await sendStockChange(owner, false, 2 * DAY_SECONDS);

    expect(getAgeHours(response.body.stockUpdatedAt)).toBe(48);
  });

  test('applies when latency dates it just before the same owner’s previous change', async () => {
    await sendStockChange(owner, false, 600.25);

    const response = await sendStockChange(owner, true, 605.5);

    expect(response.body.inStock).toBe(true);
  });

  test('applies when latency dates it just before the same owner’s confirmation', async () => {
    await requestWithDelay(owner, 600.25).post(`/stands/${stand.id}/confirm`);

    const response = await sendStockChange(owner, false, 605.5);

    expect(response.body.inStock).toBe(false);
  });

  test('applies when latency dates it just before the item’s creation', async () => {
    const { body: item } = await requestWithDelay(owner, 600.25).post(goodsPath).send(SWEET_CORN);

    const response = await requestWithDelay(owner, 605.5)
      .patch(`${goodsPath}/${item.id}`)
      .send({ inStock: false });

    expect(response.body.inStock).toBe(false);
  });

  test('does not override another owner’s change that is seconds newer', async () => {
    const otherOwner = await createTestUser();
    await addOwner(stand, otherOwner);
    await sendStockChange(otherOwner, true);

    const response = await sendStockChange(owner, false, 10);

    expect(response.body.inStock).toBe(true);
  });
});

describe('DELETE /stands/:id/goods/:itemId', () => {
  test('removes the item', async () => {
    await requestAs(owner).delete(itemPath).expect(204);

    expect((await fetchStand(stand)).goods).toEqual([]);
  });

  test('returns 204 for a retry', async () => {
    await requestAs(owner).delete(itemPath);

    await requestAs(owner).delete(itemPath).expect(204);
  });

  test('returns 404 for an item of another stand', async () => {
    const otherItem = await createTestGoodsItem(await createTestStand());

    await requestAs(owner).delete(`${goodsPath}/${otherItem.id}`).expect(404);
  });
});
