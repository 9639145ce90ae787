import type { Page } from '@playwright/test';

/** Starts on any tab, and taps the Profile button with this `name`. */
export async function openFromProfile(page: Page, name: string) {
  await page.getByTestId('profile-tab').tap();
  await page.getByRole('button', { name }).tap();
}

export async function goBack(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

export async function confirmDialog(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).tap();
}
