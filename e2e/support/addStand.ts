import { expect, type Page } from '@playwright/test';
import { pickPhoto } from './photos';

/** Starts on Explore. */
export async function openAddStand(page: Page) {
  await page.getByRole('button', { name: 'Add stand', exact: true }).first().tap();
}

/** Submits a stand at the device's position. It starts and ends on Explore, signed in. */
export async function submitStand(page: Page, { name, hasPhoto = false }) {
  await openAddStand(page);
  await page.getByTestId('stand-name-input').fill(name);
  await page.getByRole('checkbox', { name: 'Eggs' }).tap();
  if (hasPhoto) {
    await pickPhoto(page.getByTestId('photo-library-button'));
    await page.getByTestId('confirm-photo-button').tap();
  }
  await page.getByTestId('submit-stand-button').tap();
  await expect(page.getByTestId('submit-stand-button')).toBeHidden();
}
