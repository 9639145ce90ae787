import { randomUUID } from 'node:crypto';
import { createTestModerator, createTestStand, createTestUser } from '../support/builders';
import { postReport } from '../support/requests';
import { dependencies, requestAs, runJobs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let moderator;
let reporter;
let stand;

beforeEach(async () => {
  moderator = await createTestModerator();
  reporter = await createTestUser({ displayName: 'Juniper' });
  stand = await createTestStand();
});

function reportStand(fields = {}) {
  return postReport(reporter, { targetId: stand.id, reason: 'private', ...fields });
}

async function deliverMessages() {
  await runJobs();
  return dependencies.mailer.sendMail.mock.calls.map(([message]) => message);
}

test.each(['private', 'unsafe'])('emails a moderator about a %s report', async (reason) => {
  await reportStand({ reason });

  expect(await deliverMessages()).toEqual([
    {
      to: moderator.email,
      subject: `A stand on Wayside was reported as ${reason}`,
      text: expect.stringContaining(stand.name),
    },
  ]);
});

test.each(['incorrect', 'inappropriate'])('sends no email about an %s report', async (reason) => {
  await reportStand({ reason }).expect(201);

  expect(await deliverMessages()).toEqual([]);
});

test('does not identify the reporter', async () => {
  await reportStand({ note: 'This is my home. Juniper' });

  const [message] = await deliverMessages();

  expect(message.text).not.toMatch(new RegExp(`Juniper|${reporter.id}`));
});

test('sends no second email for a replayed report', async () => {
  const id = randomUUID();
  await reportStand({ id });
  await reportStand({ id });

  expect(await deliverMessages()).toHaveLength(1);
});

test('skips a suspended moderator', async () => {
  await createTestUser({ role: 'moderator', suspendedAt: new Date() });
  await reportStand();

  expect(await deliverMessages()).toMatchObject([{ to: moderator.email }]);
});

test('emails the next moderator when one delivery fails', async () => {
  const otherModerator = await createTestModerator();
  dependencies.mailer.sendMail.mockRejectedValueOnce(new Error('mailbox is full'));
  await reportStand();

  const recipients = (await deliverMessages()).map((message) => message.to);

  expect(new Set(recipients)).toEqual(new Set([moderator.email, otherModerator.email]));
});

test('sends no email about a report that is already decided', async () => {
  const { body: report } = await reportStand();
  await requestAs(moderator).post(`/moderation/reports/${report.id}/approve`).expect(204);

  expect(await deliverMessages()).toEqual([]);
});
