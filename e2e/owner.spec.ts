import { expect, test } from './support/fixtures';
import { confirmDecision, openQueueCard } from './support/moderatorQueue';
import { openFromProfile } from './support/navigation';
import { closeStand, openStand } from './support/standDetail';

test.describe('a visitor who does not own a stand', () => {
  test('is not offered Edit stand', async ({ api, builders, emptyPosition, openApp }) => {
    const stand = await builders.createStand({ owner: await api.createUser() });
    const page = await openApp({ user: await api.createUser(), position: emptyPosition });

    const detail = await openStand(page, stand.name);

    await expect(detail.getByTestId('claim-stand-button')).toBeVisible();
    await expect(detail.getByRole('button', { name: 'Edit stand' })).toHaveCount(0);
  });

  test('gets 403 from the API', async ({ api, builders }) => {
    const stand = await builders.createStand({ owner: await api.createUser() });
    const request = { user: await api.createUser(), body: { parkingNote: 'Anywhere' } };

    const response = await api.sendRequest('PATCH', `/stands/${stand.id}`, request);

    expect(response.status).toBe(403);
  });

  // `forbidden` is SQLSTATE 42501. A DELETE policy raises no error and matches no row instead.
  for (const [sql, expectedResult] of [
    [
      `INSERT INTO goods_items (stand_id, name, category) VALUES ($1, 'Corn', 'produce')`,
      'forbidden',
    ],
    [`UPDATE stands SET parking_note = 'Anywhere' WHERE id = $1`, 'forbidden'],
    ['UPDATE goods_items SET in_stock = false WHERE stand_id = $1', 'forbidden'],
    ['DELETE FROM stands WHERE id = $1', 'forbidden'],
    ['DELETE FROM goods_items WHERE stand_id = $1', 0],
  ] as const) {
    test(`changes nothing as wayside_app with ${sql}`, async ({ api, builders, stack }) => {
      const stand = await builders.createStand({ owner: await api.createUser() });
      await builders.createGoodsItem(stand);
      const visitor = await api.createUser();
      const initialStand = await api.fetchJson('GET', `/stands/${stand.id}`);

      const result = await stack.database
        .runAsUser(visitor.id, (db) => db.executeStatement(sql, [stand.id]))
        .catch((error) => error.code);

      expect(result).toBe(expectedResult);
      expect(await api.fetchJson('GET', `/stands/${stand.id}`)).toEqual(initialStand);
    });
  }
});

test('an approved claimant marks an item out of stock, which refreshes the stand', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const stand = await builders.createStand({
    name: 'Larkspur Lane Farm',
    updatedAt: new Date('2020-06-01'),
  });
  await builders.createGoodsItem(stand, { name: 'Brown eggs' });
  const user = await api.createUser();
  const page = await openApp({ user, position: emptyPosition });
  const detail = await openStand(page, stand.name);
  await expect(detail).toContainText('may be out of date');

  await test.step('claim the stand', async () => {
    await detail.getByTestId('claim-stand-button').tap();
    await page.getByTestId('claim-statement-input').fill('I have run this stand since 2019.');
    await page.getByTestId('submit-claim-button').tap();
    await closeStand(page);
    await expect
      .poll(() => api.fetchSubmissions(user))
      .toMatchObject([{ submissionType: 'claim' }]);
  });
  await test.step('approve the claim', async () => {
    const moderatorPage = await openApp({ user: await api.createUser({ role: 'moderator' }) });
    await confirmDecision(await openQueueCard(moderatorPage, 'claims', stand.name), 'Approve');
  });
  await openFromProfile(page, 'Owner dashboard');
  await page.getByRole('switch', { name: 'Brown eggs' }).tap();

  await expect
    .poll(() => api.fetchJson('GET', `/stands/${stand.id}`))
    .toMatchObject({ goods: [{ inStock: false }] });
  await page.getByTestId('owned-stand-header').tap();
  await expect(detail.getByTestId('goods-item')).toContainText('Out of stock');
  await expect(detail.getByTestId('stand-status-line')).toContainText('updated today');
});

test('a stock change made offline is sent after reconnecting', async ({
  api,
  builders,
  openApp,
}) => {
  const owner = await api.createUser();
  const stand = await builders.createStand({ owner });
  await builders.createGoodsItem(stand, { name: 'Brown eggs' });
  const page = await openApp({ user: owner });
  await openFromProfile(page, 'Owner dashboard');
  const stockSwitch = page.getByRole('switch', { name: 'Brown eggs' });
  await expect(stockSwitch).toBeChecked();
  await page.context().setOffline(true);

  await stockSwitch.tap();
  await expect(stockSwitch).toContainText('Out of stock · waiting to send');
  await page.context().setOffline(false);

  await expect(stockSwitch).not.toContainText('waiting to send');
  await expect
    .poll(() => api.fetchJson('GET', `/stands/${stand.id}`))
    .toMatchObject({ goods: [{ inStock: false }] });
});

test('an owner’s edits reach the public listing', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const owner = await api.createUser();
  const stand = await builders.createStand({ owner });
  const page = await openApp({ user: owner, position: emptyPosition });
  await openStand(page, stand.name);
  await page.getByRole('button', { name: 'Edit stand' }).tap();

  await page.getByRole('radio', { name: 'Part of the year' }).tap();
  await page.getByRole('checkbox', { name: 'Honor box' }).tap();
  await page.getByRole('textbox', { name: 'Parking note' }).fill('Gravel pull-off');
  await page.getByRole('button', { name: 'Save changes' }).tap();

  await expect
    .poll(() => api.fetchJson('GET', `/stands/${stand.id}`))
    .toMatchObject({
      seasonStart: '2000-05-01',
      payment: ['honor_box'],
      parkingNote: 'Gravel pull-off',
    });
});
