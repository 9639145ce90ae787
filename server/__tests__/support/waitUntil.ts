import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 120_000;

export async function waitUntil(description, isConditionMet) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) {
      throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
