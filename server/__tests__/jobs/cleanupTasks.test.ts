import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { addMinutes, addSeconds, subDays, subHours } from 'date-fns';
import { createStoragePath, getPhotoKey, PHOTO_VARIANTS } from '../../src/adapters/mediaStorage';
import {
  createTestCheckIn,
  createTestClaim,
  createTestPhoto,
  createTestStand,
  createTestUser,
  insertRow,
} from '../support/builders';
import { formatUtcDate } from '../support/dates';
import { countRows, listMediaKeys } from '../support/storedData';
import {
  dependencies,
  logLines,
  queryRows,
  requestAsGuest,
  runJobs,
  runTask,
  setUpTestServer,
} from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

setUpTestServer();

let user;
let stand;

beforeEach(async () => {
  user = await createTestUser();
  stand = await createTestStand();
});

function getPhotoKeys({ storagePath }) {
  return PHOTO_VARIANTS.map((variant) => getPhotoKey(storagePath, variant));
}

describe('delete_photo_files', () => {
  test('deletes the files of a deleted photo and no others', async () => {
    const deletedPhoto = await createTestPhoto(stand, user);
    const otherPhoto = await createTestPhoto(stand, user);
    await queryRows('DELETE FROM photos WHERE id = $1', [deletedPhoto.id]);

    await runJobs();

    expect(await listMediaKeys()).toEqual(getPhotoKeys(otherPhoto));
  });
});

describe('delete_expired_data', () => {
  /** Returns the date `ageDays` before `time` in UTC-12. */
  function formatPlanDate(ageDays, time = new Date()) {
    return formatUtcDate(-ageDays, subHours(time, 12));
  }

  test('deletes only expired sign-in codes', async () => {
    for (const [email, offsetMinutes] of Object.entries({ expired: -5, valid: 5 })) {
      const expiresAt = addMinutes(new Date(), offsetMinutes);
      await insertRow('sign_in_codes', { email, codeHash: 'hash', expiresAt });
    }

    await runTask('delete_expired_data');

    expect(await queryRows('SELECT email FROM sign_in_codes')).toEqual([{ email: 'valid' }]);
  });

  test('deletes only expired rate limits', async () => {
    await insertRow('rate_limits', {
      key: 'expired',
      expire: addMinutes(new Date(), -5).getTime(),
    });
    await insertRow('rate_limits', { key: 'active', expire: addMinutes(new Date(), 5).getTime() });

    await runTask('delete_expired_data');

    expect(await queryRows('SELECT key FROM rate_limits')).toEqual([{ key: 'active' }]);
  });

  test.each([
    [1, 179],
    [0, 181],
  ])('leaves %i sessions after %i idle days', async (rowCount, idleDays) => {
    await queryRows('UPDATE sessions SET last_used_at = $1', [subDays(new Date(), idleDays)]);

    await runTask('delete_expired_data');

    expect(await countRows('sessions')).toBe(rowCount);
  });

  test('deletes a plan once it is more than 7 days old in every time zone', async () => {
    // The task reads PostgreSQL's clock, which a test cannot set.
    await waitUntil(
      'the date in UTC-12 is constant for the next 20 seconds',
      () => formatPlanDate(0) === formatPlanDate(0, addSeconds(new Date(), 20)),
    );
    const retainedDate = formatPlanDate(7);
    for (const date of [retainedDate, formatPlanDate(8)]) {
      await insertRow('plan_stops', { userId: user.id, date, standId: stand.id, stopOrder: 0 });
      await insertRow('plan_edits', { userId: user.id, date, effectiveAt: date });
    }

    await runTask('delete_expired_data');

    expect(await queryRows('SELECT date FROM plan_stops')).toEqual([{ date: retainedDate }]);
    expect(await queryRows('SELECT date FROM plan_edits')).toEqual([{ date: retainedDate }]);
  });

  test('deletes check-ins after 14 days', async () => {
    const { id } = await createTestCheckIn(stand, user, { effectiveAt: subDays(new Date(), 13) });
    await createTestCheckIn(stand, user, { effectiveAt: subDays(new Date(), 15) });

    await runTask('delete_expired_data');

    expect(await queryRows('SELECT id FROM check_ins')).toEqual([{ id }]);
  });

  test("clears the stand's latestCheckIn when that check-in expires", async () => {
    const { effectiveAt } = await createTestCheckIn(stand, user, {
      effectiveAt: subDays(new Date(), 15),
    });
    await queryRows('UPDATE stands SET latest_check_in = $1', [{ createdAt: effectiveAt }]);

    await runTask('delete_expired_data');

    const response = await requestAsGuest().get(`/stands/${stand.id}`).expect(200);
    expect(response.body).not.toHaveProperty('latestCheckIn');
  });

  test('deletes a rejected photo with its files after 7 days', async () => {
    const recentPhoto = await createTestPhoto(stand, user, {
      status: 'rejected',
      rejectedAt: subDays(new Date(), 6),
    });
    await createTestPhoto(stand, user, { status: 'rejected', rejectedAt: subDays(new Date(), 8) });

    await runTask('delete_expired_data');

    expect(await listMediaKeys()).toEqual(getPhotoKeys(recentPhoto));
  });

  test("counts a photo's retention from its rejection, not its upload", async () => {
    await createTestPhoto(stand, user, { createdAt: subDays(new Date(), 30) });
    await queryRows(`UPDATE photos SET status = 'rejected'`);

    await runTask('delete_expired_data');

    expect(await queryRows('SELECT FROM photos WHERE rejected_at IS NOT NULL')).toHaveLength(1);
  });

  test.each([
    [1, 'pending'],
    [0, 'approved'],
    [0, 'rejected'],
  ])('leaves %i proof photos of a claim that is %s', async (rowCount, status) => {
    const claim = await createTestClaim(stand, user, { status });
    await createTestPhoto(stand, user, { claimId: claim.id });

    await runTask('delete_expired_data');

    expect(await countRows('photos')).toBe(rowCount);
  });

  test.each([
    [1, 2],
    [0, 3],
  ])('leaves %i jobs after %i of 3 attempts', async (rowCount, attemptCount) => {
    const [{ id }] = await queryRows(
      `SELECT id FROM graphile_worker.add_job('example', max_attempts => 3)`,
    );
    await queryRows('SELECT graphile_worker.reschedule_jobs($1, attempts => $2)', [
      [id],
      attemptCount,
    ]);

    await runTask('delete_expired_data');

    expect(await queryRows('SELECT FROM graphile_worker.jobs WHERE id = $1', [id])).toHaveLength(
      rowCount,
    );
  });
});

describe('delete_orphaned_files', () => {
  let photo;

  beforeEach(async () => {
    photo = await createTestPhoto(stand, user);
  });

  async function createFile(key) {
    await dependencies.mediaStorage.writeFile(key, Buffer.from('content'));
    return key;
  }

  async function backdateFiles() {
    const time = subDays(new Date(), 2);
    for (const key of await listMediaKeys()) {
      await utimes(path.join(dependencies.config.mediaDirectory, key), time, time);
    }
  }

  test.each([
    ['an old file without a row', ''],
    ['the temporary file of an interrupted write', '.1234567890'],
  ])('deletes %s', async (_, suffix) => {
    await createFile(getPhotoKey(createStoragePath(), 'image') + suffix);
    await backdateFiles();

    await runTask('delete_orphaned_files');

    expect(await listMediaKeys()).toEqual(getPhotoKeys(photo));
  });

  test('keeps the file of an upload in progress', async () => {
    await backdateFiles();
    const key = await createFile(getPhotoKey(createStoragePath(), 'image'));

    await runTask('delete_orphaned_files');

    expect(await listMediaKeys()).toContain(key);
  });

  test('keeps a file that the server did not create', async () => {
    const key = await createFile('backup.tar');
    await backdateFiles();

    await runTask('delete_orphaned_files');

    expect(await listMediaKeys()).toContain(key);
  });

  test('logs an error instead of deleting when the database has no photos', async () => {
    await backdateFiles();
    // TRUNCATE does not fire the trigger that deletes a photo's files.
    await queryRows('TRUNCATE photos');

    await runTask('delete_orphaned_files');

    expect(await listMediaKeys()).toEqual(getPhotoKeys(photo));
    expect(logLines.join()).toContain('MEDIA_DIRECTORY');
  });

  test('deletes nothing when the database refers to a minority of the files', async () => {
    for (let index = 0; index < 3; index++) {
      await createFile(getPhotoKey(createStoragePath(), 'image'));
    }
    await backdateFiles();
    const expectedKeys = await listMediaKeys();

    await runTask('delete_orphaned_files');

    expect(await listMediaKeys()).toEqual(expectedKeys);
  });
});
