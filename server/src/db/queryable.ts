import { DatabaseError, type Pool, type PoolClient, type QueryResult } from 'pg';
import { ApiError } from '../errors';
import { isTransientError } from './connections';

const FOREIGN_KEY_VIOLATION = '23503';
const INSUFFICIENT_PRIVILEGE = '42501';

/** A pool or a transaction. Each function runs one SQL statement, prepared once per connection. */
export interface Queryable {
  queryRows<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Resolves to the first row, or to null when there is none. */
  queryOptionalRow<Row>(sql: string, values?: unknown[]): Promise<Row | null>;
  /** For a statement that always returns a row. */
  queryRow<Row>(sql: string, values?: unknown[]): Promise<Row>;
  /** Resolves to the number of affected rows. */
  executeStatement(sql: string, values?: unknown[]): Promise<number>;
}

/** Rethrows a rejection from pg, as an `ApiError` where the client can act on it. */
export function throwDatabaseError(error: unknown): never {
  if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
    throw new ApiError('forbidden', 'the database refused the operation for this user');
  }
  if (error instanceof DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    throw new ApiError('not_found', `a row that ${error.table} refers to was deleted`);
  }
  if (error instanceof DatabaseError && error.constraint?.endsWith('_pkey')) {
    throw new ApiError('id_conflict', `id is already used by another row of ${error.table}`);
  }
  if (isTransientError(error)) {
    throw new ApiError('service_unavailable', 'the database is unavailable', { cause: error });
  }
  throw error;
}

const statementNamesBySql = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return name;
}

export function createQueryable(client: Pool | PoolClient): Queryable {
  function runQuery(sql: string, values?: unknown[]): Promise<QueryResult> {
    return client
      .query({ name: getStatementName(sql), text: sql, values })
      .catch(throwDatabaseError);
  }

  async function queryRows<Row>(sql: string, values?: unknown[]): Promise<Row[]> {
    return (await runQuery(sql, values)).rows as Row[];
  }

  async function queryOptionalRow<Row>(sql: string, values?: unknown[]): Promise<Row | null> {
    const [row] = await queryRows<Row>(sql, values);
    return row ?? null;
  }

  async function queryRow<Row>(sql: string, values?: unknown[]): Promise<Row> {
    const row = await queryOptionalRow<Row>(sql, values);
    if (row === null) {
      throw new Error(`expected one row but received none from: ${sql}`);
    }
    return row;
  }

  async function executeStatement(sql: string, values?: unknown[]): Promise<number> {
    return (await runQuery(sql, values)).rowCount ?? 0;
  }

  return { queryRows, queryOptionalRow, queryRow, executeStatement };
}
