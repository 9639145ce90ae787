import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback that records the messages it accepts. */
export async function startSmtpServer(handlers = {}) {
  const messages = [];

  async function recordMessage(stream, { envelope }, acceptMessage) {
    const source = await readText(stream);
    messages.push({
      sender: envelope.mailFrom.address,
      recipients: envelope.rcptTo.map((recipient) => recipient.address),
      source,
    });
    acceptMessage();
  }

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: recordMessage,
    ...handlers,
  });
  // Emitted when a client resets its connection during a delivery.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    stopServer: () => new Promise((resolve) => server.close(resolve)),
  };
}
