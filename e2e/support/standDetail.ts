import { expect, type Page } from '@playwright/test';
import { insertPhoto } from '../../dev/seed/insertPhoto';
import type { DevelopmentStack } from '../../dev/stack';

/** Switches Explore to its list, unless the list is already shown. */
export async function showStandList(page: Page) {
  const viewToggle = page.getByRole('button', { name: /^Show (list|map)$/ }).first();
  if ((await viewToggle.getAttribute('aria-label')) === 'Show list') {
    await viewToggle.tap();
  }
  return page.getByTestId('stand-list');
}

/** Opens a stand from Explore's list. It starts on Explore, whose map area must contain the stand. */
export async function openStand(page: Page, name: string) {
  const list = await showStandList(page);
  await list.getByText(name, { exact: true }).first().tap();
  const detail = page.getByTestId('stand-detail');
  await expect(detail.getByRole('heading', { name, exact: true })).toBeVisible();
  return detail;
}

export async function closeStand(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByTestId('stand-detail')).toBeHidden();
}

/** Inserts an approved gallery photo. The gallery shows the newest first. */
export function createPhoto(stack: DevelopmentStack, stand, uploader, caption: string) {
  return insertPhoto(
    { db: stack.database.privileged, mediaStorage: stack.mediaStorage },
    { displayNames: ['tomatoes', 'corn', 'eggs'], framing: 'wide', variant: 0 },
    { stand_id: stand.id, uploader_id: uploader.id, caption, created_at: new Date() },
  );
}
