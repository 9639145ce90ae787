import { Logger as JobLogger } from 'graphile-worker';
import pino, { type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 100;

// pino's default serializer copies every property; those of pg and nodemailer errors hold row
// values and email addresses.
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

// Buffering saves a blocking write for each request. pino flushes the buffer when the process exits.
function createStdoutDestination(): DestinationStream {
  return pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
}

export function createLogger(
  level: Config['logLevel'],
  destination = createStdoutDestination(),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Adapts `logger` for graphile-worker, whose per-job success messages are demoted to debug. */
export function createJobLogger(logger: Logger): JobLogger {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new JobLogger(() => (level, message) => logger[pinoLevels[level]](message));
}
