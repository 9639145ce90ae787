import { request as createHttpRequest } from 'node:http';
import { MAX_PHOTO_BYTES } from '@wayside/core';
import sharp from 'sharp';
import { createTestUser } from '../support/builders';
import { createJpeg } from '../support/images';
import { queryRows } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { setUpDeployment } from './support/deployment';
import { COMMIT_OUTCOMES, createTransactionBarrier } from './support/transactionBarrier';
import { preparePhotoUpload, prepareStandSubmission, prepareStandUpdate } from './support/writes';

const CONTENT_TABLES = ['stands', 'photos', 'stand_updates'];

const { server, mailServer, createServerProcess, waitForJobs, listTemporaryFiles } =
  setUpDeployment();

/** The file is larger than the socket buffers, so the server is reading it when this resolves. */
async function sendIncompleteUpload(user) {
  const request = createHttpRequest(`${server.url}/photos`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  }).on('error', () => {});
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  const file = Buffer.concat([await createJpeg({ hasGps: true })], MAX_PHOTO_BYTES - 1);
  await new Promise((resolve) => request.write(file, resolve));
}

async function listContentStatuses() {
  const sql = CONTENT_TABLES.map((table) => `SELECT status FROM ${table}`).join(' UNION ');
  return (await queryRows(sql)).map((row) => row.status);
}

describe('SIGKILL', () => {
  test('during the transfer of a photo leaves no original in the temporary directory', async () => {
    await sendIncompleteUpload(await createTestUser());

    await server.stopServer('SIGKILL');

    expect(await listTemporaryFiles()).toEqual([]);
  });

  test.each(COMMIT_OUTCOMES)(
    'during an upload whose COMMIT $outcome leaves one complete photo after the retry',
    async ({ isAborted, retryStatus }) => {
      const upload = await preparePhotoUpload();
      const barrier = await createTransactionBarrier(['INSERT ON photos']);
      upload.sendRequest(server).catch(() => {});
      await barrier.waitForTransactions();

      await server.stopServer('SIGKILL');
      await barrier.removeBarrier({ isAborted });
      await server.startServer();

      expect((await upload.sendRequest(server)).status).toBe(retryStatus);
      await waitForJobs();
      expect(await queryRows('SELECT status FROM photos')).toEqual([{ status: 'approved' }]);
      const { body: image } = await upload.fetchImage(server);
      await expect(sharp(image).stats()).resolves.toBeDefined();
    },
  );

  test('during checks leaves no item pending after the recovery task', async () => {
    const writes = [
      await preparePhotoUpload(),
      await prepareStandSubmission(),
      await prepareStandUpdate({ followerCount: 0 }),
    ];
    const barrier = await createTransactionBarrier(
      CONTENT_TABLES.map((table) => `UPDATE OF status ON ${table}`),
    );
    for (const [index, write] of writes.entries()) {
      await write.sendRequest(server);
      await barrier.waitForTransactions(index + 1);
    }

    await server.stopServer('SIGKILL');
    await barrier.removeBarrier({ isAborted: true });
    for (const table of CONTENT_TABLES) {
      await queryRows(`UPDATE ${table} SET created_at = now() - interval '2 minutes'`);
    }
    await queryRows(`SELECT graphile_worker.add_job('recover_stalled_checks')`);
    await server.startServer();

    await waitUntil('no item is pending', async () => {
      return !(await listContentStatuses()).includes('pending');
    });
    expect(await listContentStatuses()).toEqual(['approved']);
  });

  test('during a notification delivers it once after the recovery task', async () => {
    const update = await prepareStandUpdate();
    await Promise.all([mailServer.pauseNextDelivery(), update.sendRequest(server)]);

    await server.stopServer('SIGKILL');
    await queryRows(
      `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '6 minutes'`,
    );
    await queryRows(`SELECT graphile_worker.add_job('unlock_stalled_jobs')`);
    await server.startServer();

    await waitForJobs();
    expect(mailServer.getMessages(update.followerEmails[0])).toHaveLength(1);
  });
});

test('SIGTERM finishes a request in progress and then exits with 0', async () => {
  const submission = await prepareStandSubmission();
  const barrier = await createTransactionBarrier(['INSERT ON stands']);
  const responsePromise = submission.sendRequest(server);
  await barrier.waitForTransactions();

  const exitCodePromise = server.stopServer('SIGTERM');
  await server.waitForOutput(/server stopping/);
  await barrier.removeBarrier();

  expect((await responsePromise).status).toBe(201);
  expect(await exitCodePromise).toBe(0);
});

test('SIGTERM finishes a job in progress and removes it from the queue', async () => {
  const update = await prepareStandUpdate();
  const [resumeDelivery] = await Promise.all([
    mailServer.pauseNextDelivery(),
    update.sendRequest(server),
  ]);

  server.stopServer('SIGTERM');
  await server.waitForOutput(/server stopping/);
  resumeDelivery();
  await server.waitForExit();

  expect(mailServer.getMessages(update.followerEmails[0])).toHaveLength(1);
  expect(
    await queryRows(
      `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'deliver_notification'`,
    ),
  ).toEqual([]);
});

test('a start with an invalid configuration exits with 1 and names the variable', async () => {
  const misconfiguredServer = createServerProcess();

  misconfiguredServer.spawnProcess({ environment: { AUTH_SECRET: 'too short' } });

  expect(await misconfiguredServer.waitForExit()).toBe(1);
  expect(misconfiguredServer.output).toContain('Invalid configuration: AUTH_SECRET');
});
