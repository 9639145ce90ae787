import { randomUUID } from 'node:crypto';
import { setUpDeployment } from './support/deployment';
import { prepareStandSubmission, prepareStandUpdate } from './support/writes';

const { server, smtpProxy, mailServer, waitForJobs } = setUpDeployment();

describe.each([
  ['is down', () => smtpProxy.dropConnections()],
  ['hangs', () => smtpProxy.hangConnections()],
])('while SMTP %s', (_, startOutage) => {
  beforeEach(startOutage);

  test('only sign-in returns 503', async () => {
    const email = `${randomUUID()}@wayside.test`;
    const submission = await prepareStandSubmission();

    const [signIn, write, health] = await Promise.all([
      server.requestAsGuest().post('/auth/code').send({ email }),
      submission.sendRequest(server),
      server.requestAsGuest().get('/health'),
    ]);
    await waitForJobs();

    expect([signIn.status, signIn.body.error.code]).toEqual([503, 'mail_unavailable']);
    expect([write.status, health.status]).toEqual([201, 200]);
  });

  test('a notification is kept, and delivered once when SMTP returns', async () => {
    const update = await prepareStandUpdate();
    await Promise.all([
      server.waitForOutput(/Failed task \d+ \(deliver_notification/),
      update.sendRequest(server),
    ]);

    smtpProxy.forwardConnections();

    await waitForJobs();
    expect(mailServer.getMessages(update.followerEmails[0])).toHaveLength(1);
  });
});
