import { enqueueDeliveries } from '../../src/db/notifications';
import {
  createFollower,
  createOwnedStand,
  createTestStand,
  createTestUpdate,
  insertRow,
} from '../support/builders';
import { dependencies, queryRows, runJobs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let stand;
let owner;
let follower;
let update;

function setUpdateStatus(status) {
  return queryRows('UPDATE stand_updates SET status = $1 WHERE id = $2', [status, update.id]);
}

function getNotifiedUserIds() {
  return dependencies.pushService.send.mock.calls.map(([userId]) => userId);
}

beforeEach(async () => {
  ({ stand, owner } = await createOwnedStand());
  follower = await createFollower(stand);
  update = await createTestUpdate(stand, owner, { status: 'pending', heldAt: new Date() });
});

test('notifies a follower when the automatic check approves an update', async () => {
  const { id, text } = await createTestUpdate(stand, owner, { status: 'pending' });

  await runJobs();

  expect(dependencies.pushService.send.mock.calls).toEqual([
    [
      follower.id,
      { title: 'News from Birch Hollow Farm', body: text, standId: stand.id, updateId: id },
    ],
  ]);
});

test("does not notify another stand's follower", async () => {
  await createFollower(await createTestStand());
  await setUpdateStatus('approved');

  await runJobs();

  expect(getNotifiedUserIds()).toEqual([follower.id]);
});

test('does not notify the author', async () => {
  await queryRows('UPDATE users SET notify_updates = true');
  await insertRow('follows', { userId: owner.id, standId: stand.id });
  await setUpdateStatus('approved');

  await runJobs();

  expect(getNotifiedUserIds()).toEqual([follower.id]);
});

describe.each([
  ['notifications are turned off', () => queryRows('UPDATE users SET notify_updates = false')],
  ['the follow is removed', () => queryRows('DELETE FROM follows')],
  [
    'the author is blocked',
    () => insertRow('blocks', { userId: follower.id, blockedUserId: owner.id }),
  ],
  ['the stand is hidden', () => queryRows(`UPDATE stands SET status = 'hidden'`)],
  ['the update is withdrawn', () => setUpdateStatus('pending')],
  ['the update is deleted', () => queryRows('DELETE FROM stand_updates')],
])('when %s', (_, applyChange) => {
  test('enqueues no delivery', async () => {
    await setUpdateStatus('approved');
    await applyChange();

    await enqueueDeliveries(dependencies.database.privileged, update.id);

    expect(
      await queryRows(
        `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'deliver_notification'`,
      ),
    ).toEqual([]);
  });

  test('skips a delivery that is already enqueued', async () => {
    await setUpdateStatus('approved');
    await enqueueDeliveries(dependencies.database.privileged, update.id);
    await applyChange();

    await runJobs();

    expect(getNotifiedUserIds()).toEqual([]);
  });
});

test('does not notify again when a withdrawn update is approved again', async () => {
  for (const status of ['approved', 'pending', 'approved']) {
    await setUpdateStatus(status);
    await runJobs();
  }

  expect(getNotifiedUserIds()).toEqual([follower.id]);
});

test('does not notify again when the fan-out is retried after its deliveries', async () => {
  await setUpdateStatus('approved');
  await runJobs();

  await queryRows(`SELECT graphile_worker.add_job('fan_out_notifications', $1)`, [
    { updateId: update.id },
  ]);
  await runJobs();

  expect(getNotifiedUserIds()).toEqual([follower.id]);
});

test('retries only the recipient whose delivery failed', async () => {
  await createFollower(stand);
  dependencies.pushService.send.mockRejectedValueOnce(new Error('mailbox unavailable'));
  await setUpdateStatus('approved');

  await runJobs();
  await queryRows(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs',
  );
  await runJobs();

  const [failedUserId, otherUserId] = new Set(getNotifiedUserIds());
  expect(getNotifiedUserIds()).toEqual([failedUserId, otherUserId, failedUserId]);
});

test('runs a later automatic check before a waiting delivery', async () => {
  await setUpdateStatus('approved');
  await enqueueDeliveries(dependencies.database.privileged, update.id);
  const { id } = await createTestUpdate(await createTestStand(), owner, { status: 'pending' });
  let rowsAtDelivery;
  dependencies.pushService.send.mockImplementation(async () => {
    rowsAtDelivery = await queryRows('SELECT status FROM stand_updates WHERE id = $1', [id]);
  });

  await runJobs();

  expect(rowsAtDelivery).toEqual([{ status: 'approved' }]);
});
