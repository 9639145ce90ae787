import { text as readText } from 'node:stream/consumers';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';
import { startSmtpServer } from '../support/smtpServer';

const MESSAGE = { to: 'robin@wayside.test', subject: 'Sign-in code', text: 'Your code is 123456' };
const SHORT_TIMEOUT_MS = 500;

let smtpServer;

/** Returns the configuration of a mailer that uses the server. */
async function startServer(handlers) {
  smtpServer = await startSmtpServer(handlers);
  return { smtpUrl: smtpServer.url, mailFrom: 'Wayside <hello@wayside.test>' };
}

afterEach(() => smtpServer.stopServer());

test('delivers the message from MAIL_FROM', async () => {
  const mailer = createSmtpMailer(await startServer());

  await mailer.sendMail(MESSAGE);

  expect(smtpServer.messages).toEqual([
    {
      sender: 'hello@wayside.test',
      recipients: [MESSAGE.to],
      source: expect.stringContaining(MESSAGE.text),
    },
  ]);
});

test('authenticates with the credentials in SMTP_URL', async () => {
  const onAuth = jest.fn(({ username }, _session, callback) => callback(null, { user: username }));
  const config = await startServer({ onAuth });
  const mailer = createSmtpMailer({
    ...config,
    smtpUrl: config.smtpUrl.replace('//', '//wayside:p%40ss@'),
  });

  await mailer.sendMail(MESSAGE);

  expect(onAuth.mock.lastCall[0]).toMatchObject({ username: 'wayside', password: 'p@ss' });
});

test('sends unsubscribeUrl as the List-Unsubscribe header', async () => {
  const mailer = createSmtpMailer(await startServer());

  await mailer.sendMail({ ...MESSAGE, unsubscribeUrl: 'https://wayside.test/unsubscribe' });

  expect(smtpServer.messages[0].source).toContain(
    'List-Unsubscribe: <https://wayside.test/unsubscribe>',
  );
});

test('does not start a header at a line break in the subject', async () => {
  const mailer = createSmtpMailer(await startServer());

  await mailer.sendMail({ ...MESSAGE, subject: 'Eggs\r\nBcc: other@wayside.test' });

  expect(smtpServer.messages[0].source).not.toMatch(/^Bcc:/m);
});

test('rejects when the server is down', async () => {
  const mailer = createSmtpMailer(await startServer());
  await smtpServer.stopServer();

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('ECONNREFUSED');
});

test.each(['onConnect', 'onRcptTo', 'onData'])(
  'rejects when the server hangs in %s',
  async (handlerName) => {
    const config = await startServer({ [handlerName]: () => {} });
    const mailer = createSmtpMailer(config, SHORT_TIMEOUT_MS);

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  },
);

test('reports a refusal without the text of the server’s reply', async () => {
  const config = await startServer({
    onData: async (stream, _session, callback) =>
      callback(new Error(`Spam: ${await readText(stream)}`)),
  });

  await expect(createSmtpMailer(config).sendMail(MESSAGE)).rejects.toThrow(
    /^SMTP command DATA failed with EMESSAGE and reply code 450$/,
  );
});
