import path from 'node:path';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { PG_MIGRATE_LOCK_ID, runner as runSchemaMigrations } from 'node-pg-migrate';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { createJobLogger } from '../logger';
import { CONNECTION_CONFIG } from './connections';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Applies pending migrations. Instances that start together wait for one another. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new Client({ ...CONNECTION_CONFIG, connectionString: databaseUrl });
  // A lost connection also rejects the next query, which reports the failure.
  client.on('error', () => {});
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    // One session lock covers both tools, and closing the connection releases it.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await runJobQueueMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
    await runSchemaMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
