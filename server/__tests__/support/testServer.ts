import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { dropDatabase, ensureDatabase } from '../../../dev/database';
import { createDiskMediaStorage } from '../../src/adapters/diskMediaStorage';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { createDatabase } from '../../src/db/database';
import type { Dependencies } from '../../src/dependencies';
import { loadGazetteer } from '../../src/geo/gazetteer';
import { loadLandIndex } from '../../src/geo/landIndex';
import { createPhotoProcessor } from '../../src/images/photoProcessor';
import { createTaskList } from '../../src/jobs/tasks';
import { createJobLogger, createLogger } from '../../src/logger';

/** The test file's dependencies. `mailer` and `pushService` are Jest mocks; the rest are real. */
export const dependencies = {} as Dependencies;
/** The JSON lines that the server logged during the current test. */
export const logLines: string[] = [];

let httpServer;

async function createDependencies(databaseName, template) {
  const config = parseConfig({
    DATABASE_URL: await ensureDatabase(databaseName, template),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Wayside <hello@wayside.test>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'wayside-media-')),
    PUBLIC_URL: 'https://wayside.test',
  });
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  return {
    config,
    logger,
    database: createDatabase(config.databaseUrl, logger),
    mailer: {},
    pushService: {},
    mediaStorage: createDiskMediaStorage(config.mediaDirectory),
    gazetteer: loadGazetteer(),
    landIndex: loadLandIndex(),
    photoProcessor: createPhotoProcessor(),
  };
}

async function resetState() {
  jest.restoreAllMocks();
  logLines.length = 0;
  dependencies.mailer.sendMail = jest.fn(async () => {});
  dependencies.pushService.register = jest.fn(async () => {});
  dependencies.pushService.send = jest.fn(async () => {});
  // Every other table is emptied by a cascade from these.
  for (const table of [
    'stands',
    'users',
    'moderation_decisions',
    'sign_in_codes',
    'rate_limits',
    'graphile_worker._private_jobs',
  ]) {
    await queryRows(`DELETE FROM ${table}`);
  }
  await rm(dependencies.config.mediaDirectory, { recursive: true, force: true });
}

/** Gives the test file its own database, media directory and HTTP server, emptied for each test. */
export function setUpTestServer({ template = process.env.TEST_TEMPLATE_DATABASE } = {}) {
  const databaseName = `${process.env.TEST_TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`;

  beforeAll(async () => {
    Object.assign(dependencies, await createDependencies(databaseName, template));
    httpServer = createApp(dependencies).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
  });

  beforeEach(resetState);

  afterAll(async () => {
    await once(httpServer.close(), 'close');
    await dependencies.photoProcessor.close();
    await dependencies.database.close();
    await dropDatabase(databaseName);
    await rm(dependencies.config.mediaDirectory, { recursive: true, force: true });
  });
}

export function requestAsGuest() {
  return supertest.agent(httpServer);
}

export function requestAs(user) {
  return requestAsGuest().auth(user.token, { type: 'bearer' });
}

/** Runs SQL as the role that owns the schema. */
export function queryRows(sql, values = []) {
  return dependencies.database.privileged.queryRows(sql, values);
}

/** Runs every job that is due, including those that the jobs enqueue. Nothing else runs jobs. */
export async function runJobs() {
  await runOnce({
    connectionString: dependencies.config.databaseUrl,
    maxPoolSize: 2,
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
  });
}

/** Runs a scheduled task now. */
export async function runTask(taskName) {
  await queryRows('SELECT graphile_worker.add_job($1)', [taskName]);
  await runJobs();
}

/** Runs an operator command, and resolves to its output. */
export async function runCommand(command, args, workingDirectory) {
  const runOperation = await command.prepareOperation(args, workingDirectory);
  return runOperation(dependencies.database);
}
