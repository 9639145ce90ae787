import { startSmtpServer } from '../../support/smtpServer';

/** An SMTP server whose deliveries a test can pause. */
export class MailServer {
  url;
  #server;
  #pauseResolvers = [];

  async startServer() {
    this.#server = await startSmtpServer({
      onMailFrom: (_address, _session, resumeDelivery) => {
        const resolvePause = this.#pauseResolvers.shift();
        return resolvePause ? resolvePause(resumeDelivery) : resumeDelivery();
      },
    });
    this.url = this.#server.url;
  }

  getMessages(email) {
    return this.#server.messages
      .filter(({ recipients }) => recipients.includes(email))
      .map(({ source }) => source);
  }

  /** Resolves when the next delivery has started, to the function that resumes it. */
  pauseNextDelivery() {
    return new Promise((resolve) => this.#pauseResolvers.push(resolve));
  }

  stopServer() {
    return this.#server.stopServer();
  }
}
