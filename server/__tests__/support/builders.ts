import { randomUUID } from 'node:crypto';
import ngeohash from 'ngeohash';
import { insertRow as insertSeedRow } from '../../../dev/seed/insertRow';
import { createStoragePath, getPhotoKey, PHOTO_VARIANTS } from '../../src/adapters/mediaStorage';
import { formatOpenMinutes, formatSeasonDays } from '../../src/db/ranges';
import { createSession } from '../../src/db/sessions';
import { dependencies, queryRows } from './testServer';

export const PEACHAM = { lat: 44.3287, lng: -72.1687 };

const METERS_PER_LATITUDE_DEGREE = 111_195;

function convertToSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts `fields`, whose camelCase keys name the columns, and returns them. */
export async function insertRow(table, fields) {
  const entries = Object.entries(fields).map(([key, value]) => [convertToSnakeCase(key), value]);
  await insertSeedRow(dependencies.database.privileged, table, Object.fromEntries(entries));
  return fields;
}

export async function createTestUser(fields = {}) {
  const id = randomUUID();
  const user = await insertRow('users', {
    id,
    email: `${id}@wayside.test`,
    displayName: 'Robin',
    ...fields,
  });
  return { ...user, token: await createSession(dependencies.database.privileged, user.id) };
}

export function createTestModerator() {
  return createTestUser({ role: 'moderator' });
}

export function createTestStand(fields = {}) {
  const stand = { ...PEACHAM, hours: null, seasonStart: null, seasonEnd: null, ...fields };
  return insertRow('stands', {
    id: randomUUID(),
    name: 'Birch Hollow Farm',
    address: '12 Mill Road, Peacham, VT',
    categories: ['eggs'],
    status: 'approved',
    geohash: ngeohash.encode(stand.lat, stand.lng),
    openMinutes: formatOpenMinutes(stand.hours),
    seasonDays: formatSeasonDays(stand),
    ...stand,
  });
}

export function createHiddenStand(fields = {}) {
  return createTestStand({
    status: 'hidden',
    hiddenBy: 'moderator',
    hiddenReason: 'Closed for good.',
    hiddenAt: new Date(),
    ...fields,
  });
}

export function createMergedStand(targetStand) {
  return createTestStand({ status: 'merged', mergedInto: targetStand.id });
}

export async function createOwnedStand(fields = {}) {
  const stand = await createTestStand(fields);
  const owner = await createTestUser({ displayName: 'Hazel' });
  await addOwner(stand, owner);
  return { stand, owner };
}

export function createTestGoodsItem(stand, fields = {}) {
  return insertRow('goods_items', {
    id: randomUUID(),
    standId: stand.id,
    name: 'Brown eggs',
    category: 'eggs',
    ...fields,
  });
}

export function createTestUpdate(stand, author, fields = {}) {
  return insertRow('stand_updates', {
    id: randomUUID(),
    standId: stand.id,
    authorId: author.id,
    text: 'Fresh eggs this morning.',
    status: 'approved',
    ...fields,
  });
}

/** The content of each stored file is the name of its variant, not an image. */
export async function createTestPhoto(stand, uploader, fields = {}) {
  const storagePath = createStoragePath();
  for (const variant of PHOTO_VARIANTS) {
    await dependencies.mediaStorage.writeFile(
      getPhotoKey(storagePath, variant),
      Buffer.from(variant),
    );
  }
  return insertRow('photos', {
    id: randomUUID(),
    standId: stand.id,
    uploaderId: uploader.id,
    storagePath,
    width: 1600,
    height: 1200,
    status: 'approved',
    ...fields,
  });
}

export function createTestClaim(stand, user, fields = {}) {
  return insertRow('claims', {
    id: randomUUID(),
    standId: stand.id,
    userId: user.id,
    statement: 'I run this stand.',
    ...fields,
  });
}

export function createTestReport(stand, reporter, fields = {}) {
  return insertRow('reports', {
    id: randomUUID(),
    standId: stand.id,
    reporterId: reporter.id,
    targetType: 'stand',
    targetId: stand.id,
    reason: 'incorrect',
    ...fields,
  });
}

export function createTestCheckIn(stand, user, fields = {}) {
  return insertRow('check_ins', {
    id: randomUUID(),
    standId: stand.id,
    userId: user.id,
    isOpen: true,
    categories: ['eggs'],
    ...fields,
  });
}

export function offsetNorth({ lat, lng }, meters) {
  return { lat: lat + meters / METERS_PER_LATITUDE_DEGREE, lng };
}

/** Inserts approved stands in one statement. Each has `lat`, `lng` and optional `categories`. */
export function createTestStands(stands) {
  return queryRows(
    `INSERT INTO stands (name, lat, lng, geohash, categories, status)
     SELECT 'Birch Hollow Farm', lat, lng, '', coalesce(categories, '{eggs}'), 'approved'
     FROM json_to_recordset($1) AS stand(lat float8, lng float8, categories text[])
     RETURNING id, lat, lng, categories`,
    [JSON.stringify(stands)],
  );
}

export function addOwner(stand, user) {
  return insertRow('stand_owners', { standId: stand.id, userId: user.id });
}

/** Creates a user who follows `stand` with notifications on. */
export async function createFollower(stand) {
  const user = await createTestUser({ notifyUpdates: true });
  await insertRow('follows', { userId: user.id, standId: stand.id });
  return user;
}

export function consumePhotoQuota(user, photoCount) {
  return queryRows(
    `INSERT INTO creations (resource_type, id, user_id)
     SELECT 'photo', gen_random_uuid(), $1 FROM generate_series(1, $2::int)`,
    [user.id, photoCount],
  );
}
