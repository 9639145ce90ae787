import { Logger as JobLogger } from 'graphile-worker';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Config } from './config';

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

export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Adapts `logger` for graphile-worker, whose per-job success messages are demoted to debug. */
export function createJobLogger(logger: Logger): JobLogger {
  const pinoLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new JobLogger(() => (level, message) => logger[pinoLevels[level]](message));
}
