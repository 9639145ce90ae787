import { randomUUID } from 'node:crypto';
import { createEmailPushService } from '../../src/adapters/emailPushService';
import { createUnsubscribeToken } from '../../src/unsubscribeTokens';
import { createTestUser } from '../support/builders';
import {
  dependencies,
  logLines,
  queryRows,
  requestAs,
  requestAsGuest,
  setUpTestServer,
} from '../support/testServer';

setUpTestServer();

let user;
let linkPath;

beforeEach(async () => {
  const { config, database, mailer } = dependencies;
  user = await createTestUser({ notifyUpdates: true });
  await createEmailPushService(config, database, mailer).send(user.id, {
    title: 'News',
    body: 'Eggs',
  });
  linkPath = mailer.sendMail.mock.lastCall[0].unsubscribeUrl.replace(config.publicUrl, '');
});

async function fetchNotifyUpdates(account = user) {
  return (await requestAs(account).get('/me')).body.notifyUpdates;
}

describe('GET /unsubscribe', () => {
  test('shows a confirmation form and changes nothing', async () => {
    await requestAsGuest()
      .get(linkPath)
      .expect(200, /<form method="post">/);

    expect(await fetchNotifyUpdates()).toBe(true);
  });

  test('explains a truncated link', async () => {
    await requestAsGuest()
      .get(linkPath.slice(0, -1))
      .expect(400, /This link doesn’t work/);
  });
});

describe('POST /unsubscribe', () => {
  test('turns notifications off for a one-click request', async () => {
    await requestAsGuest()
      .post(linkPath)
      .type('form')
      .send('List-Unsubscribe=One-Click')
      .expect(200, /Emails are off/);

    expect(await fetchNotifyUpdates()).toBe(false);
  });

  test('turns notifications off for a suspended user', async () => {
    await queryRows('UPDATE users SET suspended_at = now()');

    await requestAsGuest().post(linkPath);

    expect(await fetchNotifyUpdates()).toBe(false);
  });

  test("leaves another user's notifications on", async () => {
    const otherUser = await createTestUser({ notifyUpdates: true });

    await requestAsGuest().post(linkPath).expect(200);

    expect(await fetchNotifyUpdates(otherUser)).toBe(true);
  });

  test('succeeds after the account was deleted', async () => {
    await queryRows('DELETE FROM users');

    await requestAsGuest().post(linkPath).expect(200);
  });

  test('does not log the token', async () => {
    await requestAsGuest().post(linkPath).expect(200);

    expect(logLines.join()).not.toContain(linkPath.split('.').at(-1));
  });

  test.each([
    ['no token', () => '/unsubscribe'],
    ['a repeated token', () => `${linkPath}&token=second`],
    ['a changed user id', () => linkPath.replace(user.id, randomUUID())],
    ['a multi-byte character', () => `${linkPath.slice(0, -1)}%C3%A9`],
    ['another secret', () => `/unsubscribe?token=${createUnsubscribeToken('other', user.id)}`],
  ])('refuses a link with %s', async (_, buildPath) => {
    await requestAsGuest().post(buildPath()).expect(400);

    expect(await fetchNotifyUpdates()).toBe(true);
  });
});
