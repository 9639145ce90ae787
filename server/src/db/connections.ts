import { type ClientConfig, DatabaseError, type Pool } from 'pg';
import type { Logger } from 'pino';

// Longer than a request's statement_timeout, and shorter than the app's request timeout.
const RESPONSE_TIMEOUT_MS = 12_000;
// Connection exception, transaction rollback, insufficient resources, object not in prerequisite
// state (the database refuses connections), operator intervention (including statement_timeout),
// idle_in_transaction_session_timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55|57|25P03)/;

export const CONNECTION_CONFIG: ClientConfig = { connectionTimeoutMillis: 5000, keepAlive: true };

/**
 * When a connection stops responding without closing, the client fails its statement and PostgreSQL
 * releases its transaction's locks. Operator commands omit these, because an import exceeds them.
 */
export const RESPONSE_TIMEOUTS: ClientConfig = {
  query_timeout: RESPONSE_TIMEOUT_MS,
  idle_in_transaction_session_timeout: RESPONSE_TIMEOUT_MS,
};

/** True when the statement that pg rejected with `error` can succeed later. */
export function isTransientError(error: unknown): boolean {
  // pg reports a refused or lost connection with a plain Error.
  return !(error instanceof DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
}

// An 'error' event without a listener ends the process. The pool emits it for an idle client. A
// checked-out client emits it itself and also rejects its next query, which reports the failure.
export function handleConnectionErrors(pool: Pool, logger: Logger): void {
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  pool.on('connect', (client) => client.on('error', () => {}));
}
