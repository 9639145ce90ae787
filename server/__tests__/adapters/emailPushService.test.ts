import { randomUUID } from 'node:crypto';
import { createEmailPushService } from '../../src/adapters/emailPushService';
import { createTestUser } from '../support/builders';
import { dependencies, setUpTestServer } from '../support/testServer';

setUpTestServer();

const PAYLOAD = {
  title: 'News from Jo & Al',
  body: 'Eggs <3',
  standId: randomUUID(),
  updateId: randomUUID(),
};

function sendNotification(userId) {
  const { config, database, mailer } = dependencies;
  return createEmailPushService(config, database, mailer).send(userId, PAYLOAD);
}

test("mails the payload to the user's address", async () => {
  const user = await createTestUser();

  await sendNotification(user.id);

  expect(dependencies.mailer.sendMail.mock.calls).toMatchObject([
    [{ to: user.email, subject: PAYLOAD.title, text: expect.stringContaining(PAYLOAD.body) }],
  ]);
});

test('puts an unsubscribe link under PUBLIC_URL in the text and the header', async () => {
  await sendNotification((await createTestUser()).id);

  const [{ text, unsubscribeUrl }] = dependencies.mailer.sendMail.mock.lastCall;
  expect(unsubscribeUrl).toMatch(/^https:\/\/wayside\.test\/unsubscribe\?token=/);
  expect(text).toContain(unsubscribeUrl);
});

test('sends nothing to a deleted user', async () => {
  await sendNotification(randomUUID());

  expect(dependencies.mailer.sendMail).not.toHaveBeenCalled();
});

test('rejects when the mailer rejects', async () => {
  dependencies.mailer.sendMail.mockRejectedValue(new Error('connection refused'));

  await expect(sendNotification((await createTestUser()).id)).rejects.toThrow('connection refused');
});
