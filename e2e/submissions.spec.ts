import type { Page } from '@playwright/test';
import { openAddStand, submitStand } from './support/addStand';
import { runBeforeChecks } from './support/checks';
import { expect, test } from './support/fixtures';
import { openFromProfile } from './support/navigation';
import { pickPhoto } from './support/photos';
import { SEEDED_POSITION } from './support/positions';
import { openStand } from './support/standDetail';
import { dragByTouch } from './support/touch';

// The first photo check also loads the classifier.
const PHOTO_CHECK_TIMEOUT_MS = 45_000;

async function openPhotoPreview(page: Page, standName: string) {
  const detail = await openStand(page, standName);
  await detail.getByTestId('add-photo-button').tap();
  await pickPhoto(page.getByTestId('photo-library-button'));
}

test('a submitted stand is pending, then approved and on another user’s map', async ({
  api,
  emptyPosition,
  openApp,
  stack,
}) => {
  const page = await openApp({ user: await api.createUser(), position: emptyPosition });

  await runBeforeChecks(stack, 'stand', async () => {
    await submitStand(page, { name: 'Juniper Hill Eggs' });
    await expect(page.getByText('Submitted — it will appear after checks.')).toBeVisible();
    await openFromProfile(page, 'My submissions');
    await expect(page.getByTestId('submission-card')).toContainText('Pending');
  });

  await expect(page.getByTestId('submission-card')).toContainText('Approved');
  const otherPage = await openApp({ user: await api.createUser(), position: emptyPosition });
  await expect(otherPage.getByRole('button', { name: 'Juniper Hill Eggs' })).toBeVisible();
});

test('a stand without a category is not submitted', async ({ api, emptyPosition, openApp }) => {
  const user = await api.createUser();
  const page = await openApp({ user, position: emptyPosition });
  await openAddStand(page);

  await page.getByTestId('stand-name-input').fill('Juniper Hill Eggs');
  await page.getByLabel('Notes (optional)').fill('Past the red barn.');
  await page.getByTestId('submit-stand-button').tap();

  await expect(page.getByText('Choose at least one kind of goods.')).toBeInViewport();
  expect(await api.fetchSubmissions(user)).toEqual([]);
});

test('dragging the pin moves the submitted stand', async ({ api, openApp }) => {
  const page = await openApp({ user: await api.createUser() });
  await openAddStand(page);
  await expect(page.getByTestId('stand-address-input')).toHaveValue('Near Peacham, VT');
  await page.getByTestId('stand-name-input').fill('Juniper Hill Eggs');
  await page.getByRole('checkbox', { name: 'Eggs' }).tap();

  await dragByTouch(page.getByTestId('new-stand-pin'), { x: 80 });
  const request = page.waitForRequest('**/stands');
  await page.getByTestId('submit-stand-button').tap();

  expect((await request).postDataJSON().lng).toBeGreaterThan(SEEDED_POSITION.lng);
});

test('Retake uploads nothing', async ({ api, builders, emptyPosition, openApp }) => {
  const stand = await builders.createStand();
  const user = await api.createUser();
  const page = await openApp({ user, position: emptyPosition });
  await openPhotoPreview(page, stand.name);

  await page.getByRole('button', { name: 'Retake' }).tap();

  await expect(page.getByTestId('photo-library-button')).toBeVisible();
  expect(await api.fetchSubmissions(user)).toEqual([]);
});

test('a shared photo is hidden from other users until it is approved', async ({
  api,
  builders,
  emptyPosition,
  openApp,
  stack,
}) => {
  const stand = await builders.createStand();
  const user = await api.createUser();
  const otherUser = await api.createUser();
  const fetchVisiblePhotos = async () =>
    (await api.fetchJson('GET', `/stands/${stand.id}`, { user: otherUser })).photos;
  const page = await openApp({ user, position: emptyPosition });
  await openPhotoPreview(page, stand.name);
  await page.getByLabel('Caption (optional)').fill('First tomatoes');

  await runBeforeChecks(stack, 'photo', async () => {
    await page.getByRole('button', { name: 'Share', exact: true }).tap();
    await expect.poll(() => api.fetchSubmissions(user)).toMatchObject([{ status: 'pending' }]);
    expect(await fetchVisiblePhotos()).toEqual([]);
  });

  await expect
    .poll(fetchVisiblePhotos, { timeout: PHOTO_CHECK_TIMEOUT_MS })
    .toMatchObject([{ caption: 'First tomatoes', status: 'approved' }]);
});

test('a stand and its photo added offline arrive once after reconnecting', async ({
  api,
  emptyPosition,
  openApp,
}) => {
  const user = await api.createUser();
  const page = await openApp({ user, position: emptyPosition });
  await page.context().setOffline(true);
  await submitStand(page, { name: 'Juniper Hill Eggs', hasPhoto: true });
  await expect(page.getByTestId('sync-banner')).toContainText('2 changes waiting to send');

  await page.context().setOffline(false);

  await expect(page.getByTestId('sync-banner')).toBeHidden();
  await expect
    .poll(() => api.fetchSubmissions(user))
    .toMatchObject([
      { submissionType: 'photo', standName: 'Juniper Hill Eggs' },
      { submissionType: 'stand', standName: 'Juniper Hill Eggs' },
    ]);
});
