import path from 'node:path';
import { defineConfig } from '@playwright/test';
import dotenv from 'dotenv';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      `CHROMIUM_PATH is not set and PATH has none of ${CHROMIUM_COMMANDS.join(', ')}`,
    );
  }
  return chromiumPath;
}

// Playwright's worker processes, which run the server, inherit this variable.
const threadLoaderPath = JSON.stringify(require.resolve('./support/registerThreadLoader.js'));
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --require ${threadLoaderPath}`;

dotenv.config({ path: path.join(__dirname, '../.env'), quiet: true });

export default defineConfig({
  testMatch: '*.spec.ts',
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
