import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { type Bounds, isInBounds } from '@wayside/core';
import { expect, test } from './support/fixtures';
import { openFromProfile } from './support/navigation';
import { signInAsNewUser } from './support/signIn';
import { showStandList } from './support/standDetail';
import { dragByTouch } from './support/touch';

const EMPTY_AREA_TEXT = 'No stands here yet — add one.';
const SEATTLE = { lat: 47.6, lng: -122.3 };
const MIAMI = { lat: 25.8, lng: -80.2 };

async function submitSearch(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

/** Applies a filter, because the request that follows names the visible area. */
async function readVisibleBounds(page: Page) {
  const [request] = await Promise.all([
    page.waitForRequest(/\/stands\?.*goods=produce/),
    page.getByRole('checkbox', { name: 'Produce' }).tap(),
  ]);
  return new URL(request.url()).searchParams.get('bbox').split(',').map(Number) as Bounds;
}

test('a guest with no stands nearby is invited to add one', async ({ openApp, emptyPosition }) => {
  const page = await openApp({ position: emptyPosition });

  await showStandList(page);

  await expect(page.getByTestId('stand-list')).toContainText(EMPTY_AREA_TEXT);
});

test('a new user with no stands nearby is invited to add one', async ({
  openApp,
  emptyPosition,
  stack,
}) => {
  const page = await openApp({ position: emptyPosition });
  await openFromProfile(page, 'Sign in');
  await signInAsNewUser(page, stack, `new-${randomUUID()}@wayside.test`);

  await page.getByTestId('explore-tab').tap();
  await showStandList(page);

  await expect(page.getByTestId('stand-list')).toContainText(EMPTY_AREA_TEXT);
});

test.describe('with location denied', () => {
  test('the map shows the whole country', async ({ openApp }) => {
    const page = await openApp({ position: 'denied' });
    await expect(page.getByPlaceholder('Enter a town or postal code')).toBeVisible();

    const bounds = await readVisibleBounds(page);

    expect([SEATTLE, MIAMI].filter((city) => !isInBounds(city, bounds))).toEqual([]);
  });

  test('the list shows no distances', async ({ openApp }) => {
    const page = await openApp({ position: 'denied' });

    await showStandList(page);

    await expect(page.getByTestId('stand-card').first()).toBeVisible();
    await expect(page.getByTestId('stand-distance')).toHaveCount(0);
  });

  for (const text of ['peacham vt', '05862']) {
    test(`searching for "${text}" shows the town's stands`, async ({ openApp }) => {
      const page = await openApp({ position: 'denied' });

      await submitSearch(page, text);

      await expect(page.getByRole('searchbox')).toHaveValue(/^Peacham, VT/);
      // At country level, the seeded stands share one cluster and have no pins.
      await expect.poll(() => page.getByTestId('stand-marker').count()).toBeGreaterThan(3);
    });
  }
});

test('a search shows that an item has sold out', async ({
  openApp,
  api,
  builders,
  emptyPosition,
}) => {
  const owner = await api.createUser();
  const stand = await builders.createStand({ owner, categories: ['produce'] });
  const item = await builders.createGoodsItem(stand, { name: 'Sweet corn', category: 'produce' });
  const page = await openApp({ position: emptyPosition });
  await showStandList(page);
  await expect(page.getByTestId('stand-card')).toHaveCount(1);
  await submitSearch(page, 'sweet corn');
  await expect(page.getByTestId('stand-card')).toContainText('Sweet corn · in stock');

  await api.fetchJson('PATCH', `/stands/${stand.id}/goods/${item.id}`, {
    user: owner,
    body: { inStock: false },
  });
  await page.getByTestId('plan-tab').tap();
  await page.getByTestId('explore-tab').tap();

  await expect(page.getByTestId('stand-card')).toContainText('Sweet corn · out of stock');
});

test('the summary of a pin opens Stand Detail', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Birch Hollow Farm' }).tap();
  await page.getByRole('button', { name: 'Details' }).tap();

  await expect(page.getByTestId('stand-detail')).toContainText('412 Birch Hollow Road');
});

test('a downward swipe closes the summary', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Birch Hollow Farm' }).tap();
  await page.getByRole('button', { name: 'Details' }).tap({ trial: true });

  await dragByTouch(page.getByLabel('Bottom sheet handle'), { y: 200, holdMs: 0 });

  await expect(page.getByTestId('summary-sheet')).toHaveCount(0);
});
