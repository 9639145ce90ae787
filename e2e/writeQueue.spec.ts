import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { dropDatabase, ensureDatabase } from '../dev/database';
import { startDevelopmentServer } from '../dev/server';
import { buildWriteRequest } from '../mobile/src/offline/writeRequests';
import { createApiClient } from './support/apiClient';
import { createBuilders } from './support/builders';
import { buildPhotoFile } from './support/photos';
import { allocateEmptyPosition } from './support/positions';
import { FAULTS, startFaultProxy } from './support/writeQueue/faultProxy';
import { createQueueApp } from './support/writeQueue/queueApp';
import {
  createInitialState,
  readStoredState,
  USER_ACTIONS,
} from './support/writeQueue/userActions';

const SEED = 1;
const RUN_COUNT = 5;
const TIMEOUT_MS = 600_000;
const DRAIN_TIMEOUT_MS = 120_000;

const actionNames = Object.keys(USER_ACTIONS);
const actionsArbitrary = fc.shuffledSubarray([...actionNames, ...actionNames], {
  minLength: actionNames.length,
});

// null applies no fault. A server restart takes seconds, so each run has exactly one.
const faultsArbitrary = fc
  .tuple(
    fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 3 }), { minLength: 150 }),
    fc.nat(50),
  )
  .map(([faults, index]) => faults.with(index, 'restart_server'));

const databaseName = `wayside_e2e_${randomBytes(4).toString('hex')}`;
let serverOptions;
let server;

test.beforeAll(async () => {
  serverOptions = {
    databaseUrl: await ensureDatabase(databaseName),
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'wayside-media-')),
    port: 0,
    logLevel: 'error',
  };
  server = await startDevelopmentServer(serverOptions);
});

test.afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseName);
  await rm(serverOptions.mediaDirectory, { recursive: true });
});

async function restartServer() {
  await server.stop();
  server = await startDevelopmentServer(serverOptions);
}

/** Creates an owner, and returns the writes of their actions with the state that must result. */
async function createScenario(actions) {
  const builders = createBuilders(server, allocateEmptyPosition());
  const user = await createApiClient(server).createUser();
  const ownedStand = await builders.createStand({ owner: user });
  const expected = createInitialState(user);
  const date = new Date().toISOString().slice(0, 10);
  const writes = [];
  for (const [index, actionName] of actions.entries()) {
    const label = `Action ${String(index).padStart(2, '0')}`;
    const otherStand = await builders.createStand();
    writes.push(...USER_ACTIONS[actionName]({ expected, label, date, ownedStand, otherStand }));
  }
  return { user, ownedStand, writes, expected };
}

/** Enqueues `writes`, and resolves when each has been acknowledged or rejected. */
async function sendThroughFaults({ user, writes }, faults) {
  const app = await createQueueApp(user, (await buildPhotoFile()).buffer);
  const proxy = await startFaultProxy({
    faults,
    getApiUrl: () => server.apiUrl,
    restartApp: () => app.restartApp(proxy.url),
    restartServer,
  });

  async function resumeAndListUnsentEntries() {
    await app.resumeSending();
    return app.getEntries().filter(({ status }) => status !== 'rejected');
  }

  try {
    await app.restartApp(proxy.url);
    await app.enqueueWrites(writes);
    await expect
      .poll(resumeAndListUnsentEntries, { intervals: [10], timeout: DRAIN_TIMEOUT_MS })
      .toEqual([]);
  } finally {
    app.stopApp();
    await proxy.stopProxy();
  }
  return { app, acknowledgedRequests: proxy.acknowledgedRequests };
}

function formatJsonRequests(writes) {
  return writes
    .filter(({ type }) => type !== 'upload_photo')
    .map(buildWriteRequest)
    .map((request) => `${request.method} ${request.path} ${JSON.stringify(request.body) ?? ''}`);
}

function removeRetries(requests) {
  return requests.filter((request, index) => request !== requests[index - 1]);
}

test('queued writes arrive exactly once and in order through faults and restarts', async () => {
  test.setTimeout(TIMEOUT_MS);

  await fc.assert(
    fc.asyncProperty(actionsArbitrary, faultsArbitrary, async (actions, faults) => {
      const scenario = await createScenario(actions);
      const { user, ownedStand, writes, expected } = scenario;

      const { app, acknowledgedRequests } = await sendThroughFaults(scenario, faults);

      expect(app.getEntries(), 'rejected entries').toEqual([]);
      expect(app.listStoredKeys(), 'data left on the device').toEqual([]);
      expect(removeRetries(acknowledgedRequests)).toEqual(
        removeRetries(formatJsonRequests(writes)),
      );
      expect(await readStoredState(server.database.privileged, user, ownedStand)).toEqual(expected);
    }),
    { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
  );
});
