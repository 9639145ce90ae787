import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { waitUntil } from '../../support/waitUntil';

const NODE_COMMAND = [
  process.execPath,
  '--require',
  require.resolve('tsx/cjs'),
  require.resolve('../../../src/index.ts'),
];

/** The production entry point as a child process. It can be started again after it exits. */
export class ServerProcess {
  url;
  isRunning = false;
  /** stdout and stderr since the last start. */
  output = '';
  #getEnvironment;
  #child;
  #exitCodePromise;

  constructor(getEnvironment) {
    this.#getEnvironment = getEnvironment;
  }

  /** `maxFileBlocks` limits the size of each file that the process writes, as `ulimit -f` does. */
  spawnProcess({ environment = {}, maxFileBlocks = 'unlimited' } = {}) {
    const env = { ...process.env, ...this.#getEnvironment(), ...environment };
    const script = `ulimit -f ${maxFileBlocks}; exec "$@"`;
    // The working directory has no .env file.
    this.#child = spawn('sh', ['-c', script, 'sh', ...NODE_COMMAND], { env, cwd: env.TMPDIR });
    this.isRunning = true;
    this.output = '';
    for (const stream of [this.#child.stdout, this.#child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
    this.#exitCodePromise = once(this.#child, 'close').then(([exitCode]) => {
      this.isRunning = false;
      return exitCode;
    });
  }

  async startServer(options) {
    this.spawnProcess(options);
    const [, port] = await this.waitForOutput(/"port":(\d+),"msg":"server started"/);
    this.url = `http://127.0.0.1:${port}`;
  }

  /** Resolves to the first match of `pattern` in the output that follows this call. */
  async waitForOutput(pattern) {
    const startIndex = this.output.length;
    const findMatch = () => pattern.exec(this.output.slice(startIndex));
    await waitUntil(`the server logs ${pattern}`, () => {
      this.assertRunning();
      return findMatch();
    });
    return findMatch();
  }

  assertRunning() {
    if (!this.isRunning) {
      throw new Error(`the server process exited with this output:\n${this.output}`);
    }
  }

  /** Resolves to the exit code. */
  waitForExit() {
    return this.#exitCodePromise;
  }

  /** Resolves to the exit code. */
  stopServer(signal = 'SIGKILL') {
    this.#child?.kill(signal);
    return this.waitForExit();
  }

  requestAsGuest() {
    return supertest.agent(this.url);
  }

  requestAs(user) {
    return this.requestAsGuest().auth(user.token, { type: 'bearer' });
  }
}
