import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { consumePhotoQuota, createTestUser, offsetNorth, PEACHAM } from '../support/builders';
import { getSortedStatuses } from '../support/requests';
import { queryRows } from '../support/testServer';
import { setUpDeployment } from './support/deployment';
import { preparePhotoUpload, prepareStandSubmission, prepareStandUpdate } from './support/writes';

// template0 is an empty database, so both instances try to migrate it.
const { servers, mailServer, waitForJobs } = setUpDeployment({
  instanceCount: 2,
  template: 'template0',
});

/** Prepares `count` requests, then sends them in parallel, alternating between the instances. */
async function sendToBothInstances(count, prepareRequest) {
  const requests = [];
  while (requests.length < count) {
    requests.push(await prepareRequest(requests.length));
  }
  return Promise.all(requests.map(({ sendRequest }, index) => sendRequest(servers[index % 2])));
}

function requestCode(server, email) {
  return server.requestAsGuest().post('/auth/code').send({ email });
}

async function countCheckedStands() {
  await waitForJobs();
  return queryRows(
    `SELECT CASE WHEN held_at IS NULL THEN status ELSE 'held' END AS state, count(*)
     FROM stands GROUP BY state ORDER BY state`,
  );
}

test('a simultaneous start applies each migration once', async () => {
  const fileNames = await readdir(path.join(__dirname, '../../migrations'));

  const rows = await queryRows('SELECT name FROM schema_migrations ORDER BY id');

  expect(rows.map(({ name }) => `${name}.sql`)).toEqual(fileNames.sort());
});

test('one instance accepts the sign-in code that the other sent', async () => {
  const email = `${randomUUID()}@wayside.test`;
  await requestCode(servers[0], email);
  const [, code] = /code is (\d+)/.exec(mailServer.getMessages(email)[0]);

  const response = await servers[1].requestAsGuest().post('/auth/verify').send({ email, code });

  expect(response.status).toBe(200);
});

test('the instances together send five sign-in codes to one address', async () => {
  const email = `${randomUUID()}@wayside.test`;

  const responses = await sendToBothInstances(7, () => ({
    sendRequest: (server) => requestCode(server, email),
  }));

  expect(getSortedStatuses(responses)).toEqual([204, 204, 204, 204, 204, 429, 429]);
  expect(mailServer.getMessages(email)).toHaveLength(5);
});

test('the instances share the daily photo quota', async () => {
  const user = await createTestUser();
  await consumePhotoQuota(user, 49);

  const responses = await sendToBothInstances(4, () => preparePhotoUpload({ user }));
  await waitForJobs();

  expect(getSortedStatuses(responses)).toEqual([201, 422, 422, 422]);
});

test('the instances together approve five stands of one user in a day', async () => {
  const user = await createTestUser();

  await sendToBothInstances(8, (index) =>
    prepareStandSubmission({ user, ...offsetNorth(PEACHAM, index * 200) }),
  );

  expect(await countCheckedStands()).toEqual([
    { state: 'approved', count: 5 },
    { state: 'rejected', count: 3 },
  ]);
});

test('matching stands sent to both instances give one approved and one held', async () => {
  await sendToBothInstances(2, () => prepareStandSubmission());

  expect(await countCheckedStands()).toEqual([
    { state: 'approved', count: 1 },
    { state: 'held', count: 1 },
  ]);
});

test('one submission sent to both instances creates one stand', async () => {
  const submission = await prepareStandSubmission();

  const responses = await sendToBothInstances(2, () => submission);

  expect(getSortedStatuses(responses)).toEqual([200, 201]);
  expect(await countCheckedStands()).toEqual([{ state: 'approved', count: 1 }]);
});

test('each follower is notified once', async () => {
  const update = await prepareStandUpdate({ followerCount: 20 });

  await update.sendRequest(servers[0]);
  await waitForJobs();

  const messageCounts = update.followerEmails.map((email) => mailServer.getMessages(email).length);
  expect(messageCounts).toEqual(Array(20).fill(1));
});

test('one instance serves the photo that the other received', async () => {
  const upload = await preparePhotoUpload();

  const { body: photo } = await upload.sendRequest(servers[0]);
  await waitForJobs();

  const response = await servers[1].requestAsGuest().get(photo.url);
  expect([response.status, response.type]).toEqual([200, 'image/jpeg']);
});
