import type { Page } from '@playwright/test';
import type { ReportReason } from '@wayside/core';
import { expect, test } from './support/fixtures';
import { readStoredText, restartOffline, waitForStoredText } from './support/offline';
import { closeStand, openStand, showStandList } from './support/standDetail';

async function submitReport(page: Page, reason: ReportReason) {
  await page.getByTestId('report-stand-button').tap();
  await page.getByTestId(`report-reason-${reason}`).tap();
  await page.getByTestId('submit-report-button').tap();
}

test('three users’ unsafe reports hide a stand from Explore', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  test.slow();
  const stand = await builders.createStand();

  for (let reportCount = 0; reportCount < 3; reportCount++) {
    const page = await openApp({ position: emptyPosition, user: await api.createUser() });
    await openStand(page, stand.name);
    await submitReport(page, 'unsafe');
    await expect(page.getByText('Report sent')).toBeVisible();
    await page.close();
  }

  const list = await showStandList(await openApp({ position: emptyPosition }));
  await expect(list.getByText('No stands here yet — add one.')).toBeVisible();
});

test('after an offline start, a report on a cached stand is queued and sent on reconnect', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const stand = await builders.createStand();
  const user = await api.createUser();
  const page = await openApp({ position: emptyPosition, user });
  await waitForStoredText(page, stand.name);
  await restartOffline(page);
  await expect(page.getByTestId('sync-banner')).toContainText('Offline');

  await openStand(page, stand.name);
  await submitReport(page, 'incorrect');
  await expect(page.getByText('Report queued')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Report sent')).toBeVisible();
  const { items } = await api.fetchJson('GET', '/me/reports', { user });
  expect(items).toMatchObject([{ targetId: stand.id, reason: 'incorrect' }]);
});

test('a hidden stand leaves the phone’s cache at the next sync', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const stand = await builders.createStand({ name: 'Meadowlark Farm' });
  await builders.createStand({ name: 'Prairie Honey' });
  const page = await openApp({ position: emptyPosition });
  await expect(await openStand(page, stand.name)).toContainText(stand.address);
  await closeStand(page);
  await page.context().setOffline(true);
  await api.fetchJson('POST', `/moderation/stands/${stand.id}/hide`, {
    user: await api.createUser({ role: 'moderator' }),
    body: { reason: 'This is a private home.' },
  });
  await waitForStoredText(page, stand.address);

  await page.context().setOffline(false);

  await expect
    .poll(() => readStoredText(page))
    .not.toMatch(new RegExp(`${stand.name}|${stand.address}`));
  await page.context().setOffline(true);
  await expect(page.getByTestId('stand-card')).toHaveText([/Prairie Honey/]);
});
