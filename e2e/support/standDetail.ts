import { expect, type Page } from '@playwright/test';

/** Opens a stand from Explore's list. It starts on Explore, whose map area must contain the stand. */
export async function openStand(page: Page, name: string) {
  const viewToggle = page.getByRole('button', { name: /^Show (list|map)$/ }).first();
  if ((await viewToggle.getAttribute('aria-label')) === 'Show list') {
    await viewToggle.tap();
  }
  await page.getByTestId('stand-list').getByText(name, { exact: true }).first().tap();
  const detail = page.getByTestId('stand-detail');
  await expect(detail.getByRole('heading', { name, exact: true })).toBeVisible();
  return detail;
}

export async function closeStand(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByTestId('stand-detail')).toBeHidden();
}
