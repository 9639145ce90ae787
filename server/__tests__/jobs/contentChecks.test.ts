import { subMinutes } from 'date-fns';
import {
  createTestClaim,
  createTestPhoto,
  createTestStand,
  createTestUpdate,
  createTestUser,
} from '../support/builders';
import { postPhoto } from '../support/requests';
import {
  dependencies,
  queryRows,
  requestAsGuest,
  runJobs,
  runTask,
  setUpTestServer,
} from '../support/testServer';

setUpTestServer();

let user;
let stand;

beforeEach(async () => {
  user = await createTestUser();
  stand = await createTestStand();
});

async function readOutcome(table, { id }) {
  const [row] = await queryRows(`SELECT status, held_at FROM ${table} WHERE id = $1`, [id]);
  return row.held_at ? 'held' : row.status;
}

function createPendingStand(fields = {}) {
  return createTestStand({ name: 'Hilltop Orchard', status: 'pending', ...fields });
}

function createPendingPhoto(fields = {}) {
  return createTestPhoto(stand, user, { status: 'pending', ...fields });
}

function createPendingUpdate(fields = {}) {
  return createTestUpdate(stand, user, { status: 'pending', ...fields });
}

async function createProofPhoto(fields = {}) {
  const claim = await createTestClaim(stand, user);
  return createPendingPhoto({ claimId: claim.id, ...fields });
}

function spyOnClassifier() {
  return jest.spyOn(dependencies.photoProcessor, 'checkPhotoSafety');
}

async function runAttempts(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await queryRows('UPDATE graphile_worker._private_jobs SET run_at = now()');
    await runJobs();
  }
}

function simulateKilledWorker() {
  return queryRows(
    `UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed'`,
  );
}

describe('the photo check', () => {
  test('publishes a photo that the real classifier approves', async () => {
    const { body: photo } = await postPhoto(user, { standId: stand.id });

    await runJobs();

    await requestAsGuest().get(photo.url).expect(200);
  });

  test.each([
    ['hold', 'held'],
    ['reject', 'rejected'],
  ])('applies the classifier’s verdict %s', async (verdict, expectedOutcome) => {
    spyOnClassifier().mockResolvedValue({ verdict, reason: 'Adult content.' });
    const photo = await createPendingPhoto();

    await runJobs();

    expect(await readOutcome('photos', photo)).toBe(expectedOutcome);
  });

  test('rejects a severe word in the caption', async () => {
    spyOnClassifier().mockResolvedValue({ verdict: 'approve' });
    const photo = await createPendingPhoto({ caption: 'Fuck off' });

    await runJobs();

    expect(await readOutcome('photos', photo)).toBe('rejected');
  });

  test('keeps a decision made while the classifier ran', async () => {
    spyOnClassifier().mockImplementation(async () => {
      await queryRows(`UPDATE photos SET status = 'rejected'`);
      return { verdict: 'approve' };
    });
    const photo = await createPendingPhoto();

    await runJobs();

    expect(await readOutcome('photos', photo)).toBe('rejected');
  });

  test('neither holds nor publishes an uncertain proof photo', async () => {
    spyOnClassifier().mockResolvedValue({ verdict: 'hold', reason: 'Uncertain.' });
    const photo = await createProofPhoto();

    await runJobs();

    expect(await readOutcome('photos', photo)).toBe('approved');
    await requestAsGuest().get(`/photos/${photo.id}/image`).expect(404);
  });
});

describe('the update check', () => {
  test.each([
    ['Shiitake and pussy willow today', 'approved'],
    ['Kick ass peppers', 'held'],
    ['Fuck off', 'rejected'],
  ])('marks %j as %s', async (text, expectedOutcome) => {
    const update = await createPendingUpdate({ text });

    await runJobs();

    expect(await readOutcome('stand_updates', update)).toBe(expectedOutcome);
  });

  test('does not wait for the update’s photo', async () => {
    const update = await createPendingUpdate();
    await createPendingPhoto({ updateId: update.id, heldAt: new Date() });

    await runJobs();

    expect(await readOutcome('stand_updates', update)).toBe('approved');
  });
});

describe('a check that crashes', () => {
  test('is retried', async () => {
    spyOnClassifier()
      .mockRejectedValueOnce(new Error('worker exited'))
      .mockResolvedValue({ verdict: 'approve' });
    const photo = await createPendingPhoto();

    await runAttempts(2);

    expect(await readOutcome('photos', photo)).toBe('approved');
  });

  test.each([
    ['pending', 2],
    ['held', 3],
  ])('leaves the item %s after %i attempts', async (expectedOutcome, attemptCount) => {
    spyOnClassifier().mockRejectedValue(new Error('worker exited'));
    const photo = await createPendingPhoto();

    await runAttempts(attemptCount);

    expect(await readOutcome('photos', photo)).toBe(expectedOutcome);
  });

  test('does not hold a proof photo', async () => {
    spyOnClassifier().mockRejectedValue(new Error('worker exited'));
    const photo = await createProofPhoto();

    await runAttempts(3);

    expect(await readOutcome('photos', photo)).toBe('pending');
  });
});

describe.each([
  ['stands', createPendingStand],
  ['photos', createPendingPhoto],
  ['stand_updates', createPendingUpdate],
])('recover_stalled_checks on %s', (table, createItem) => {
  test.each([
    [0, 'pending'],
    [2, 'approved'],
    [16, 'held'],
  ])('leaves an item aged %i minutes %s', async (ageMinutes, expectedOutcome) => {
    spyOnClassifier().mockResolvedValue({ verdict: 'approve' });
    const item = await createItem({ createdAt: subMinutes(new Date(), ageMinutes) });
    await simulateKilledWorker();

    await runTask('recover_stalled_checks');

    expect(await readOutcome(table, item)).toBe(expectedOutcome);
  });
});

test('recover_stalled_checks does not hold a proof photo', async () => {
  const photo = await createProofPhoto({ createdAt: subMinutes(new Date(), 16) });
  await simulateKilledWorker();

  await runTask('recover_stalled_checks');

  expect(await readOutcome('photos', photo)).toBe('pending');
});
