import { expect, type Page } from '@playwright/test';
import { goBack } from './navigation';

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
  await goBack(page);
  await expect(page.getByTestId('stand-detail')).toBeHidden();
}
