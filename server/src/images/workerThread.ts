import pLimit from 'p-limit';
import { Piscina } from 'piscina';

interface WorkerThreadOptions {
  /** Absolute path of the module whose exported functions are the tasks. */
  filename: string;
  /** Limit on one task, including the thread's start but not the time spent in the queue. */
  taskTimeoutMs: number;
  /** An idle thread exits after this time, which releases its WebAssembly memory. */
  idleTimeoutMs: number;
}

type TaskMap<Tasks> = Record<keyof Tasks, (input: never) => Promise<unknown>>;

export interface WorkerThread<Tasks extends TaskMap<Tasks>> {
  runTask<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Ends the thread and rejects its unfinished tasks. */
  close(): Promise<void>;
}

/**
 * Runs tasks one at a time in a thread that starts on first use. A crash or timeout rejects that
 * task and ends the thread; the next task starts a new one.
 */
export function createWorkerThread<Tasks extends TaskMap<Tasks>>({
  filename,
  taskTimeoutMs,
  idleTimeoutMs,
}: WorkerThreadOptions): WorkerThread<Tasks> {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
    // A thread that is blocked in Atomics.wait between tasks cannot collect garbage.
    atomics: 'disabled',
  });
  // Emitted for a crash between tasks. No task is affected, but an unhandled event would throw.
  pool.on('error', (error: Error) => process.emitWarning(error));
  const runExclusively = pLimit(1);
  let isClosed = false;

  return {
    runTask: (name, input) =>
      runExclusively(() => {
        if (isClosed) {
          throw new Error(`task ${name} cannot run because its worker thread is closed`);
        }
        // As a pool option, `filename` would make piscina preload a default export, which is absent.
        return pool.run(input, { filename, name, signal: AbortSignal.timeout(taskTimeoutMs) });
      }),
    close() {
      isClosed = true;
      return pool.destroy();
    },
  };
}
