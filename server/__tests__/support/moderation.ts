import {
  createOwnedStand,
  createTestModerator,
  createTestPhoto,
  createTestReport,
  createTestStand,
  createTestUpdate,
  createTestUser,
} from './builders';
import { postReport } from './requests';
import { requestAs } from './testServer';

export const HELD = { status: 'pending', heldAt: new Date(), checkReason: 'Needs a review.' };
export const REASON = 'Not a farm stand.';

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

/** Like `sendDecision`, and asserts that the decision is accepted. */
export async function applyDecision(path, body) {
  expect((await sendDecision(path, body)).status).toBe(204);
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

export async function postReportAsNewUser(body) {
  return postReport(await createTestUser(), body);
}

/** Reports `content` once for each of `reasons`, as different users, and returns the reports. */
export async function reportContent(content, reasons) {
  const reports = [];
  for (const reason of reasons) {
    const reporter = await createTestUser();
    const response = await postReport(reporter, { ...content.target, reason }).expect(201);
    reports.push(response.body);
  }
  return reports;
}

/** Inserts a new user's open report, without automatic hiding. */
export async function createOpenReport(stand, fields = {}) {
  return createTestReport(stand, await createTestUser(), fields);
}
