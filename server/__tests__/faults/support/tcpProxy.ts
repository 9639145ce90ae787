import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Relays loopback connections to a server, until a test makes that server unreachable. */
export class TcpProxy {
  /** The target's URL with the proxy's address. */
  url;
  #target;
  #state: 'forwarding' | 'dropping' | 'hanging' = 'forwarding';
  #sockets = new Set();
  #server = createServer((socket) => this.#acceptConnection(socket));

  async startProxy(targetUrl, defaultPort) {
    const url = new URL(targetUrl);
    this.#target = { host: url.hostname, port: url.port || defaultPort };
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${this.#server.address().port}`;
    this.url = url.href;
  }

  /** Closes open and new connections, as a crashed server does. */
  dropConnections() {
    this.#state = 'dropping';
    this.#sockets.forEach((socket) => socket.destroy());
  }

  /** Keeps open and new connections without relaying data, as a network partition does. */
  hangConnections() {
    this.#state = 'hanging';
    this.#sockets.forEach((socket) => socket.unpipe());
  }

  /** Applies to new connections. One that hangs never responds again. */
  forwardConnections() {
    this.#state = 'forwarding';
  }

  async stopProxy() {
    this.dropConnections();
    await once(this.#server.close(), 'close');
  }

  #trackSocket(socket) {
    this.#sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => {})
      .on('close', () => this.#sockets.delete(socket));
  }

  #acceptConnection(clientSocket) {
    this.#trackSocket(clientSocket);
    if (this.#state === 'dropping') {
      clientSocket.destroy();
    } else if (this.#state === 'forwarding') {
      const targetSocket = this.#trackSocket(connect(this.#target));
      // A killed client resets its connections, which pipe() does not relay.
      clientSocket.on('error', () => targetSocket.destroy());
      clientSocket.pipe(targetSocket).pipe(clientSocket);
    }
  }
}
