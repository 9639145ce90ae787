import { randomBytes } from 'node:crypto';
import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';
import type { Coordinates } from '@wayside/core';
import { deleteStackData, type DevelopmentStack, startDevelopmentStack } from '../../dev/stack';
import { createApiClient } from './apiClient';
import { type AppOptions, buildContextOptions } from './appContext';
import { createBuilders } from './builders';
import { allocateEmptyPosition } from './positions';
import { getMiddayZone } from './timeZone';

const STACK_START_TIMEOUT_MS = 240_000;
const APP_START_TIMEOUT_MS = 60_000;

interface TestFixtures {
  api: ReturnType<typeof createApiClient>;
  builders: ReturnType<typeof createBuilders>;
  /** The app's time zone. It is midday there, so the date cannot change during a test. */
  deviceZone: ReturnType<typeof getMiddayZone>;
  /** A position with no stands nearby, unique to the test. `builders` creates stands there. */
  emptyPosition: Coordinates;
  /** Opens the app as a fresh install, in a new browser context. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

async function isAppRendered(page: Page) {
  return (await page.locator('#root > *').count()) > 0;
}

export const test = baseTest.extend<TestFixtures, { stack: DevelopmentStack }>({
  stack: [
    async ({}, provide) => {
      const databaseName = `wayside_e2e_${randomBytes(4).toString('hex')}`;
      try {
        const stack = await startDevelopmentStack({ databaseName, logLevel: 'error' });
        await provide(stack);
        await stack.stop();
      } finally {
        await deleteStackData(databaseName);
      }
    },
    { scope: 'worker', timeout: STACK_START_TIMEOUT_MS },
  ],

  api: ({ stack }, provide) => provide(createApiClient(stack)),

  deviceZone: ({}, provide) => provide(getMiddayZone()),

  emptyPosition: ({}, provide) => provide(allocateEmptyPosition()),

  builders: ({ stack, emptyPosition }, provide) => provide(createBuilders(stack, emptyPosition)),

  async openApp({ browser, deviceZone, stack }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (options = {}) => {
      const context = await browser.newContext({
        ...buildContextOptions(stack.previewUrl, options),
        timezoneId: deviceZone.timezoneId,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await page.goto(stack.previewUrl);
      await expect
        .poll(async () => pageErrors.length > 0 || (await isAppRendered(page)), {
          message: 'the app renders',
          intervals: [100],
          timeout: APP_START_TIMEOUT_MS,
        })
        .toBe(true);
      expect(pageErrors, 'uncaught errors at app start').toEqual([]);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
