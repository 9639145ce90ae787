import { expect, type Page } from '@playwright/test';

export function readStoredText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Waits until the stored cache contains `text`, because the app saves at most once a second. */
export async function waitForStoredText(page: Page, text: string) {
  await expect.poll(() => readStoredText(page)).toContain(text);
}

/** Starts the app again without a connection. `context.setOffline(false)` restores it. */
export async function restartOffline(page: Page) {
  // An offline browser cannot load the preview's code, so only API requests are aborted at first.
  await page.route('**/api/**', (route) =>
    route.request().resourceType() === 'script' ? route.continue() : route.abort(),
  );
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
  });
  await page.reload();
  await expect(page.getByTestId('explore-map')).toBeVisible();

  await page.context().setOffline(true);
  await page.evaluate(() => delete navigator.onLine);
  await page.unrouteAll();
}
