import type { Locator } from '@playwright/test';
import { ILLUSTRATION_SIZE } from '../dev/seed/illustrations';
import { expect, test } from './support/fixtures';
import { goBack, openFromProfile } from './support/navigation';
import { closeStand, openStand } from './support/standDetail';
import { dragByTouch, getCenter, pinchByTouch } from './support/touch';

const VIEWPORT_WIDTH = 390;
const HOUR_MS = 3_600_000;

async function getWidth(locator: Locator) {
  return (await locator.boundingBox()).width;
}

test('a guest opens a stand and sees its goods and updates', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const owner = await api.createUser();
  const stand = await builders.createStand({ owner });
  await builders.createGoodsItem(stand, { name: 'Duck eggs' });
  const update = await builders.createUpdate(stand, owner);
  const page = await openApp({ position: emptyPosition });

  const detail = await openStand(page, stand.name);

  await expect(detail.getByTestId('goods-item')).toHaveText(/Duck eggs.*In stock/);
  await expect(detail.getByText(update.text)).toBeVisible();
});

test.describe('photo viewer', () => {
  const photoTest = test.extend<{ viewer: Locator }>({
    async viewer({ api, builders, emptyPosition, openApp }, provide) {
      const stand = await builders.createStand();
      const uploader = await api.createUser({ displayName: 'Hazel' });
      await builders.createPhoto(stand, uploader, 'The honor box');
      await builders.createPhoto(stand, uploader, 'First tomatoes');
      const page = await openApp({ position: emptyPosition });
      await openStand(page, stand.name);
      await page.getByRole('button', { name: 'Open photo 1 of 2' }).tap();
      await provide(page.getByTestId('photo-viewer'));
    },
  });

  photoTest('a guest opens a photo with its caption and author', async ({ viewer }) => {
    await expect(viewer.getByAltText('First tomatoes')).toBeInViewport({ ratio: 1 });
    await expect(viewer.getByAltText('First tomatoes')).toHaveJSProperty(
      'naturalWidth',
      ILLUSTRATION_SIZE.width,
    );
    await expect(viewer).toContainText(/First tomatoesHazel · /);
  });

  photoTest('a swipe shows the next photo', async ({ viewer }) => {
    await dragByTouch(viewer, { x: -VIEWPORT_WIDTH * 0.7, holdMs: 0 });

    await expect(viewer.getByText('The honor box')).toBeVisible();
    await expect(viewer.getByAltText('The honor box')).toBeInViewport({ ratio: 1 });
  });

  photoTest('a pinch enlarges the photo', async ({ viewer }) => {
    const photo = viewer.getByAltText('First tomatoes');

    await pinchByTouch(photo, 3);

    await expect.poll(() => getWidth(photo)).toBeGreaterThan(1.5 * VIEWPORT_WIDTH);
  });

  photoTest('a double tap enlarges the photo', async ({ viewer }) => {
    const photo = viewer.getByAltText('First tomatoes');
    const { x, y } = await getCenter(photo);

    await viewer.page().mouse.dblclick(x, y);

    await expect.poll(() => getWidth(photo)).toBeGreaterThan(1.5 * VIEWPORT_WIDTH);
  });
});

test('an offline check-in arrives late with its true age', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const stand = await builders.createStand();
  const page = await openApp({ position: emptyPosition, user: await api.createUser() });
  await openStand(page, stand.name);
  await page.context().setOffline(true);
  await page.getByTestId('check-in-button').tap();
  await page.getByRole('checkbox', { name: 'Eggs' }).tap();
  await page.getByRole('button', { name: 'It was open' }).tap();
  await expect(page.getByTestId('check-ins-card')).toContainText('A visitor saw eggs');

  await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
  await Promise.all([page.waitForResponse(/\/check-ins$/), page.context().setOffline(false)]);

  const guestPage = await openApp({ position: emptyPosition });
  const detail = await openStand(guestPage, stand.name);
  await expect(detail.getByText('A visitor saw eggs 3 hours ago')).toBeVisible();
});

test('blocking an author hides their updates and photos', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const owner = await api.createUser({ displayName: 'Hazel' });
  const stand = await builders.createStand({ owner });
  await builders.createUpdate(stand, owner);
  await builders.createPhoto(stand, owner, 'First tomatoes');
  const page = await openApp({ position: emptyPosition, user: await api.createUser() });
  const detail = await openStand(page, stand.name);
  await expect(detail.getByTestId('stand-photo')).toBeVisible();

  await detail.getByTestId('update-options-button').tap();
  await detail.getByRole('button', { name: 'Block author' }).tap();
  await page.getByRole('button', { name: 'Block', exact: true }).tap();

  await expect(detail.getByText('No updates yet.')).toBeVisible();
  await expect(detail.getByTestId('stand-photo')).toBeHidden();
});

test('unblocking an author shows their updates again', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const owner = await api.createUser({ displayName: 'Hazel' });
  const stand = await builders.createStand({ owner });
  const update = await builders.createUpdate(stand, owner);
  const user = await api.createUser();
  const block = { targetType: 'update', targetId: update.id };
  await api.fetchJson('POST', '/blocks', { user, body: block });
  const page = await openApp({ position: emptyPosition, user });
  const detail = await openStand(page, stand.name);
  await expect(detail.getByText('No updates yet.')).toBeVisible();
  await closeStand(page);

  await openFromProfile(page, 'Blocked people');
  await page.getByRole('button', { name: 'Unblock Hazel' }).tap();

  await goBack(page);
  await page.getByTestId('explore-tab').tap();
  await openStand(page, stand.name);
  await expect(detail.getByText(update.text)).toBeVisible();
});
