import {
  createOwnedStand,
  createTestModerator,
  createTestPhoto,
  createTestReport,
  createTestStand,
  createTestUpdate,
  createTestUser,
} from './builders';
import { queryRows, requestAs, requestAsGuest } from './testServer';

export const HELD = { status: 'pending', heldAt: new Date(), checkReason: 'Needs a review.' };
export const REASON = 'Not a farm stand.';

export async function readRow(table, id) {
  const [row] = await queryRows(`SELECT * FROM ${table} WHERE id = $1`, [id]);
  return row;
}

/** Returns the body of a guest's `GET /stands/:id`. */
export async function fetchStand(stand) {
  return (await requestAsGuest().get(`/stands/${stand.id}`)).body;
}

/** Returns the items of `GET /moderation/<name>`. */
export async function fetchQueue(name) {
  const moderator = await createTestModerator();
  return (await requestAs(moderator).get(`/moderation/${name}`).expect(200)).body.items;
}

/** Sends `POST /moderation/<path>` as a new moderator. */
export async function sendDecision(path, body = { reason: REASON }) {
  const moderator = await createTestModerator();
  return requestAs(moderator).post(`/moderation/${path}`).send(body);
}

/** Creates a stand, photo or update with `fields`. `target` is its part of a report's body. */
export async function createContent(type, fields = {}) {
  if (type === 'stand') {
    const author = await createTestUser();
    const stand = await createTestStand({ createdBy: author.id, ...fields });
    const target = { targetType: type, targetId: stand.id };
    return { id: stand.id, table: 'stands', stand, author, target };
  }
  const { stand, owner } = await createOwnedStand();
  const [createRow, table] =
    type === 'photo' ? [createTestPhoto, 'photos'] : [createTestUpdate, 'stand_updates'];
  const { id } = await createRow(stand, owner, fields);
  return { id, table, stand, author: owner, target: { targetType: type, targetId: id } };
}

/** Sends `POST /reports` as a new user. */
export async function sendReport(body) {
  const reporter = await createTestUser();
  return requestAs(reporter)
    .post('/reports')
    .send({ targetType: 'stand', reason: 'incorrect', ...body });
}

/** Reports `content` once for each of `reasons`, as different users, and returns the reports. */
export async function reportContent(content, reasons) {
  const reports = [];
  for (const reason of reasons) {
    reports.push((await sendReport({ ...content.target, reason })).body);
  }
  return reports;
}

/** Inserts a new user's open report, without automatic hiding. */
export async function createOpenReport(stand, fields = {}) {
  return createTestReport(stand, await createTestUser(), fields);
}

export function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}
