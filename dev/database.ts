import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { parseDatabaseUrl } from '../server/src/config';

/** `DATABASE_URL`, or the local server. Its own database is used only to create and drop others. */
function getServerUrl(): string {
  const username = encodeURIComponent(userInfo().username);
  const defaultUrl = `postgres://${username}@127.0.0.1:5432/postgres`;
  return parseDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || defaultUrl });
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryServer(sql: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({ connectionString: getServerUrl(), connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}). Start the server, or set DATABASE_URL to ` +
        'postgres://user:password@host:5432/postgres.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates the database if it does not exist, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  template = 'template0',
): Promise<string> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await queryServer(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
