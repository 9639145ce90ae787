import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';

const MESSAGE = { to: 'robin@wayside.test', subject: 'Sign-in code', text: 'Your code is 123456' };
const SHORT_TIMEOUT_MS = 500;

let smtpServer;
let receivedMessages;

async function recordMessage(stream, { envelope }, callback) {
  const source = await readText(stream);
  receivedMessages.push({
    sender: envelope.mailFrom.address,
    recipients: envelope.rcptTo.map((recipient) => recipient.address),
    source,
  });
  callback();
}

async function startSmtpServer(handlers = {}) {
  receivedMessages = [];
  smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: recordMessage,
    ...handlers,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    mailFrom: 'Wayside <hello@wayside.test>',
  };
}

function stopSmtpServer() {
  return new Promise((resolve) => smtpServer.close(resolve));
}

afterEach(stopSmtpServer);

test('delivers the message from MAIL_FROM', async () => {
  const mailer = createSmtpMailer(await startSmtpServer());

  await mailer.sendMail(MESSAGE);

  expect(receivedMessages).toEqual([
    {
      sender: 'hello@wayside.test',
      recipients: [MESSAGE.to],
      source: expect.stringContaining(MESSAGE.text),
    },
  ]);
});

test('authenticates with the credentials in SMTP_URL', async () => {
  const onAuth = jest.fn(({ username }, _session, callback) => callback(null, { user: username }));
  const config = await startSmtpServer({ onAuth });
  const mailer = createSmtpMailer({
    ...config,
    smtpUrl: config.smtpUrl.replace('//', '//wayside:p%40ss@'),
  });

  await mailer.sendMail(MESSAGE);

  expect(onAuth.mock.lastCall[0]).toMatchObject({ username: 'wayside', password: 'p@ss' });
});

test('sends unsubscribeUrl as the List-Unsubscribe header', async () => {
  const mailer = createSmtpMailer(await startSmtpServer());

  await mailer.sendMail({ ...MESSAGE, unsubscribeUrl: 'https://wayside.test/unsubscribe' });

  expect(receivedMessages[0].source).toContain(
    'List-Unsubscribe: <https://wayside.test/unsubscribe>',
  );
});

test('does not start a header at a line break in the subject', async () => {
  const mailer = createSmtpMailer(await startSmtpServer());

  await mailer.sendMail({ ...MESSAGE, subject: 'Eggs\r\nBcc: other@wayside.test' });

  expect(receivedMessages[0].source).not.toMatch(/^Bcc:/m);
});

test('rejects when the server is down', async () => {
  const mailer = createSmtpMailer(await startSmtpServer());
  await stopSmtpServer();

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('ECONNREFUSED');
});

test.each(['onConnect', 'onRcptTo', 'onData'])(
  'rejects when the server hangs in %s',
  async (handlerName) => {
    const config = await startSmtpServer({ [handlerName]: () => {} });
    const mailer = createSmtpMailer(config, SHORT_TIMEOUT_MS);

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  },
);

test('reports a refusal without the text of the server’s reply', async () => {
  const config = await startSmtpServer({
    onData: async (stream, _session, callback) =>
      callback(new Error(`Spam: ${await readText(stream)}`)),
  });

  await expect(createSmtpMailer(config).sendMail(MESSAGE)).rejects.toThrow(
    /^SMTP command DATA failed with EMESSAGE and reply code 450$/,
  );
});
