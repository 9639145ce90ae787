import { queryRows } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { setUpDeployment } from './support/deployment';
import { COMMIT_OUTCOMES, createTransactionBarrier } from './support/transactionBarrier';
import { prepareStandSubmission, prepareStandUpdate } from './support/writes';

const { server, databaseProxy, mailServer, createServerProcess, waitForJobs } = setUpDeployment();

/** A pool can return a broken connection once, so this retries a 503 as the app does. */
async function sendWithRetries(write) {
  let response;
  await waitUntil('the response is not 503', async () => {
    response = await write.sendRequest(server);
    return response.status !== 503;
  });
  return response;
}

/** Ends the outage after the server has made a further attempt to connect. */
async function endOutage() {
  await server.requestAsGuest().get('/health').expect(503);
  databaseProxy.forwardConnections();
}

async function listCheckedStands() {
  await waitForJobs();
  return queryRows('SELECT id, status FROM stands');
}

test.each(COMMIT_OUTCOMES)(
  'a retry creates one stand when the connection drops during a COMMIT that $outcome',
  async ({ isAborted, retryStatus }) => {
    const submission = await prepareStandSubmission();
    const barrier = await createTransactionBarrier(['INSERT ON stands']);
    const responsePromise = submission.sendRequest(server);
    await barrier.waitForTransactions();

    databaseProxy.dropConnections();
    expect((await responsePromise).status).toBe(503);
    await barrier.removeBarrier({ isAborted });
    await endOutage();

    expect((await sendWithRetries(submission)).status).toBe(retryStatus);
    expect(await listCheckedStands()).toEqual([{ id: submission.id, status: 'approved' }]);
  },
);

test('a check that fails during an outage runs again after it', async () => {
  const submission = await prepareStandSubmission();
  const barrier = await createTransactionBarrier(['UPDATE OF status ON stands']);
  await submission.sendRequest(server);
  await barrier.waitForTransactions();

  databaseProxy.dropConnections();
  await server.waitForOutput(/Failed task \d+ \(check_content/);
  await barrier.removeBarrier({ isAborted: true });
  await endOutage();

  expect(await listCheckedStands()).toEqual([{ id: submission.id, status: 'approved' }]);
});

test('a notification that is delivered during an outage is not sent again', async () => {
  const update = await prepareStandUpdate();
  const [resumeDelivery] = await Promise.all([
    mailServer.pauseNextDelivery(),
    update.sendRequest(server),
  ]);

  databaseProxy.dropConnections();
  resumeDelivery();
  await server.waitForOutput(/task \d+ \(deliver_notification,/);
  await endOutage();

  await waitForJobs();
  expect(mailServer.getMessages(update.followerEmails[0])).toHaveLength(1);
});

test('a start without a database exits with 1 and names DATABASE_URL', async () => {
  const secondServer = createServerProcess();
  databaseProxy.dropConnections();

  secondServer.spawnProcess();

  expect(await secondServer.waitForExit()).toBe(1);
  expect(secondServer.output).toContain('cannot connect to DATABASE_URL');
});

test.each([
  ['drop', () => databaseProxy.dropConnections()],
  ['hang', () => databaseProxy.hangConnections()],
])(
  'requests get 503 while connections %s, and requests and jobs recover',
  async (_, startOutage) => {
    const submission = await prepareStandSubmission();
    // The submission's transaction holds a lock that its retry needs.
    const barrier = await createTransactionBarrier(['INSERT ON stands'], 'IMMEDIATE');
    const responsePromise = submission.sendRequest(server);
    await barrier.waitForTransactions();
    // Leaves an idle connection in the pool.
    await server.requestAsGuest().get('/health').expect(200);

    startOutage();
    await barrier.removeBarrier();
    const responses = await Promise.all([
      responsePromise,
      submission.sendRequest(server),
      server.requestAsGuest().get('/health'),
      server.requestAsGuest().get('/stands'),
    ]);
    databaseProxy.forwardConnections();

    expect(responses.map((response) => response.status)).toEqual([503, 503, 503, 503]);
    expect((await sendWithRetries(submission)).status).toBe(201);
    expect(await listCheckedStands()).toEqual([{ id: submission.id, status: 'approved' }]);
  },
);
