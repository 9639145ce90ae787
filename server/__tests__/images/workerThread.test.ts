import { createWorkerThread } from '../../src/images/workerThread';

const TASK_TIMEOUT_MS = 50_000;
let thread;

beforeEach(() => {
  thread = createWorkerThread({
    filename: require.resolve('./fixtures/testWorker'),
    taskTimeoutMs: TASK_TIMEOUT_MS,
    idleTimeoutMs: 60_000,
  });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await thread.close();
});

/** Runs a task that never returns in a started thread, with its timeout shortened to 1 ms. */
async function runBlockedTask() {
  await thread.runTask('getThreadId');
  const signal = AbortSignal.timeout(1);
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(signal);
  return thread.runTask('blockThread');
}

describe('createWorkerThread', () => {
  test('runs concurrent tasks in one thread', async () => {
    const [firstId, secondId] = await Promise.all([
      thread.runTask('getThreadId'),
      thread.runTask('getThreadId'),
    ]);

    expect(secondId).toBe(firstId);
  });

  test('rejects a task whose thread exits', async () => {
    await expect(thread.runTask('exitThread')).rejects.toThrow('worker exited with code: 1');
  });

  test('rejects a task that times out', async () => {
    await expect(runBlockedTask()).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('runs a task that was queued behind a crash', async () => {
    const results = await Promise.allSettled([
      thread.runTask('exitThread'),
      thread.runTask('getThreadId'),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });

  test('runs the next task after a timeout', async () => {
    await Promise.allSettled([runBlockedTask()]);

    await expect(thread.runTask('getThreadId')).resolves.toBeGreaterThan(0);
  });

  test('rejects a task after close', async () => {
    await thread.close();

    await expect(thread.runTask('getThreadId')).rejects.toThrow('worker thread is closed');
  });
});
