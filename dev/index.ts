import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { TEST_LOGINS } from './seed/testLogins';
import { deleteStackData, type DevelopmentStack, startDevelopmentStack } from './stack';

const DATABASE_NAME = 'wayside_development';
const DEFAULT_API_PORT = 3000;
const DEFAULT_PREVIEW_PORT = 5173;
const MAX_PORT = 65_535;

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName] || String(defaultPort);
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT) {
    throw new Error(`${variableName} must be between 0 and ${MAX_PORT}; received ${value}`);
  }
  return Number(value);
}

function printInstructions({ apiUrl, previewUrl }: DevelopmentStack): void {
  console.log(`
  Preview  ${previewUrl}
  API      ${apiUrl}

The sample stands are around Peacham, Vermont: search for "Peacham".
Test logins: ${Object.values(TEST_LOGINS).join(', ')}
Sign-in codes appear here and in the corner of the preview. Press Ctrl-C to stop.`);
}

// The listeners stay registered, because npm and tsx forward a signal that the terminal also sent.
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function describeError(error: NodeJS.ErrnoException & { port?: number }): string {
  return error.code === 'EADDRINUSE'
    ? `Port ${error.port} is in use. Stop the program that listens on it, or set PORT (API) or PREVIEW_PORT (preview) to a free port.`
    : error.message;
}

async function runDevelopmentStack(): Promise<void> {
  dotenv.config({ quiet: true });
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (flags.reset) {
    await deleteStackData(DATABASE_NAME);
  }

  console.log(`Starting Wayside with the database ${DATABASE_NAME}...`);
  const stack = await startDevelopmentStack({
    databaseName: DATABASE_NAME,
    apiPort: readPort('PORT', DEFAULT_API_PORT),
    previewPort: readPort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT),
    host: process.env.HOST,
    logLevel: process.env.LOG_LEVEL,
    watchesFiles: true,
    showsMessages: true,
  });
  printInstructions(stack);

  await waitForStopSignal();
  await stack.stop();
}

runDevelopmentStack().catch((error: Error) => {
  console.error(describeError(error));
  process.exit(1);
});
