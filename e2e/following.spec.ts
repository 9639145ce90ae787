import { expect, test } from './support/fixtures';
import { goBack, openFromProfile } from './support/navigation';
import { waitForStoredText } from './support/offline';
import { closeStand, openStand } from './support/standDetail';

test('a saved and followed stand is in Favorites, and its update reaches the feed and a push', async ({
  api,
  builders,
  emptyPosition,
  openApp,
  stack,
}) => {
  const text = 'Sweet corn is in.';
  const owner = await api.createUser();
  const user = await api.createUser();
  const stand = await builders.createStand({ owner });
  const page = await openApp({ user, position: emptyPosition });

  await test.step('save, follow and turn on notifications', async () => {
    await openStand(page, stand.name);
    await page.getByTestId('save-toggle').tap();
    await page.getByTestId('follow-toggle').tap();
    await page.getByRole('button', { name: 'Turn on' }).tap();
    await closeStand(page);
    await expect
      .poll(() => api.fetchJson('GET', '/me', { user }))
      .toMatchObject({ notifyUpdates: true });
  });

  await test.step('the stand is in Favorites', async () => {
    await openFromProfile(page, 'Favorites');
    await expect(page.getByTestId('favorites-list')).toContainText(stand.name);
    await goBack(page);
  });

  await test.step('the update is in Following and is pushed', async () => {
    await api.fetchJson('POST', `/stands/${stand.id}/updates`, { user: owner, body: { text } });
    await expect
      .poll(() => stack.pushService.messages.filter(({ userId }) => userId === user.id))
      .toMatchObject([{ payload: { standId: stand.id, body: text } }]);
    await page.getByTestId('following-tab').tap();
    await expect(page.getByTestId('feed-card')).toContainText(text);
  });
});

test('a favorite that was never opened shows its goods offline', async ({
  api,
  builders,
  openApp,
}) => {
  const user = await api.createUser();
  const stand = await builders.createStand();
  const item = await builders.createGoodsItem(stand);
  await api.fetchJson('PUT', `/favorites/${stand.id}`, { user });
  const page = await openApp({ user });
  await waitForStoredText(page, item.id);

  await page.context().setOffline(true);
  await openFromProfile(page, 'Favorites');
  await page.getByTestId('favorites-list').getByText(stand.name).tap();

  await expect(page.getByTestId('goods-item')).toContainText(item.name);
});
