import { expect, type Locator, type Page } from '@playwright/test';
import { confirmDialog, openFromProfile } from './navigation';

/** Starts on any tab, signed in as a moderator. Returns the card that mentions `standName`. */
export async function openQueueCard(page: Page, queueName: string, standName: string) {
  await openFromProfile(page, 'Moderator queue');
  await page.getByTestId(`${queueName}-queue-tab`).tap();
  const card = page.getByTestId('queue-card').filter({ hasText: standName });
  // The list is virtualized and oldest first, so a new card mounts only near the end.
  await expect(async () => {
    await page.getByTestId('queue-card').last().scrollIntoViewIfNeeded();
    expect(await card.count()).toBe(1);
  }).toPass();
  return card;
}

/** Taps the card's button with this `label` and confirms its dialog. */
export async function confirmDecision(card: Locator, label: string) {
  await card.getByRole('button', { name: label, exact: true }).tap();
  await confirmDialog(card.page(), label);
  await expect(card).toBeHidden();
}
