import { randomInt } from 'node:crypto';
import { Client } from 'pg';
import { dependencies } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const TERMINATION_TIMEOUT_MS = 60_000;
const BLOCKED_BACKENDS = 'pg_stat_activity WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))';

/**
 * Blocks each transaction that causes one of `triggerEvents`, such as `INSERT ON photos`: inside
 * its COMMIT, or inside that statement when `timing` is `IMMEDIATE`.
 */
export async function createTransactionBarrier(triggerEvents, timing = 'DEFERRED') {
  const lockKey = randomInt(2 ** 47);
  const name = `wait_for_lock_${lockKey}`;
  const client = new Client({ connectionString: dependencies.config.databaseUrl });
  await client.connect();
  await client.query(`SELECT pg_advisory_lock(${lockKey})`);
  await client.query(
    `CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql
     AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(${lockKey}); RETURN NULL; END'`,
  );
  for (const triggerEvent of triggerEvents) {
    await client.query(
      `CREATE CONSTRAINT TRIGGER ${name} AFTER ${triggerEvent} INITIALLY ${timing}
       FOR EACH ROW EXECUTE FUNCTION ${name}()`,
    );
  }

  return {
    waitForTransactions: (count = 1) =>
      waitUntil(`${count} transactions are blocked`, async () => {
        return (await client.query(`SELECT FROM ${BLOCKED_BACKENDS}`)).rowCount >= count;
      }),

    /** The blocked transactions continue, or are rolled back when `isAborted` is true. */
    async removeBarrier({ isAborted = false } = {}) {
      if (isAborted) {
        await client.query(
          `SELECT pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) FROM ${BLOCKED_BACKENDS}`,
        );
      }
      await client.end();
    },
  };
}

/** A client that loses its connection during COMMIT cannot tell these two outcomes apart. */
export const COMMIT_OUTCOMES = [
  { outcome: 'succeeds', isAborted: false, retryStatus: 200 },
  { outcome: 'is rolled back', isAborted: true, retryStatus: 201 },
];
