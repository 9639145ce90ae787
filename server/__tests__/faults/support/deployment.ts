import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies, queryRows, setUpTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import { MailServer } from './mailServer';
import { ServerProcess } from './serverProcess';
import { TcpProxy } from './tcpProxy';

const TEST_TIMEOUT_MS = 300_000;
const POSTGRESQL_PORT = 5432;

/**
 * Runs production server processes on the test file's database and media directory. They reach
 * PostgreSQL and SMTP through proxies. A process that has exited is started for the next test.
 */
export function setUpDeployment({ instanceCount = 1, template = undefined } = {}) {
  const databaseProxy = new TcpProxy();
  const smtpProxy = new TcpProxy();
  const mailServer = new MailServer();
  const servers = Array.from({ length: instanceCount }, createServerProcess);
  let temporaryDirectory;

  function createServerProcess() {
    return new ServerProcess(() => ({
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: smtpProxy.url,
      MAIL_FROM: dependencies.config.mailFrom,
      AUTH_SECRET: dependencies.config.authSecret,
      MEDIA_DIRECTORY: dependencies.config.mediaDirectory,
      PUBLIC_URL: dependencies.config.publicUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      TMPDIR: temporaryDirectory,
    }));
  }

  jest.setTimeout(TEST_TIMEOUT_MS);
  setUpTestServer({ template });

  beforeAll(async () => {
    temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'wayside-process-'));
    await mailServer.startServer();
    await smtpProxy.startProxy(mailServer.url);
    await databaseProxy.startProxy(dependencies.config.databaseUrl, POSTGRESQL_PORT);
    await startStoppedServers();
  });

  beforeEach(async () => {
    databaseProxy.forwardConnections();
    smtpProxy.forwardConnections();
    await startStoppedServers();
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stopServer()));
    await Promise.all([databaseProxy.stopProxy(), smtpProxy.stopProxy(), mailServer.stopServer()]);
    await rm(temporaryDirectory, { recursive: true });
  });

  function startStoppedServers() {
    const stoppedServers = servers.filter((server) => !server.isRunning);
    return Promise.all(stoppedServers.map((server) => server.startServer()));
  }

  /** Waits until every job has succeeded, except scheduled tasks, which have a single attempt. */
  function waitForJobs() {
    return waitUntil('the job queue is empty', async () => {
      servers.forEach((server) => server.assertRunning());
      const jobs = await queryRows('SELECT FROM graphile_worker.jobs WHERE max_attempts > 1');
      return jobs.length === 0;
    });
  }

  /** Omits the compilation cache of tsx. */
  async function listTemporaryFiles() {
    return (await readdir(temporaryDirectory)).filter((name) => !name.startsWith('tsx-'));
  }

  return {
    servers,
    server: servers[0],
    databaseProxy,
    smtpProxy,
    mailServer,
    createServerProcess,
    waitForJobs,
    listTemporaryFiles,
  };
}
