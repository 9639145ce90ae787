import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that records the messages it accepts. */
export class MailServer {
  url;
  #messages = [];
  #pauseResolvers = [];
  #server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, resumeDelivery) => {
      const resolvePause = this.#pauseResolvers.shift();
      return resolvePause ? resolvePause(resumeDelivery) : resumeDelivery();
    },
    onData: async (stream, { envelope }, acceptMessage) => {
      const source = await readText(stream);
      this.#messages.push({ recipient: envelope.rcptTo[0].address, source });
      acceptMessage();
    },
  });

  async startServer() {
    // Emitted when a client resets its connection during a delivery.
    this.#server.on('error', () => {});
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    this.url = `smtp://127.0.0.1:${this.#server.server.address().port}`;
  }

  getMessages(email) {
    return this.#messages
      .filter(({ recipient }) => recipient === email)
      .map(({ source }) => source);
  }

  /** Resolves when the next delivery has started, to the function that lets it continue. */
  pauseNextDelivery() {
    return new Promise((resolve) => this.#pauseResolvers.push(resolve));
  }

  stopServer() {
    return new Promise((resolve) => this.#server.close(resolve));
  }
}
