import * as v from 'valibot';

const MIN_AUTH_SECRET_LENGTH = 32;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  /** Sender of all mail, as `address` or `Name <address>`. It is also the contact address. */
  mailFrom: string;
  authSecret: string;
  mediaDirectory: string;
  /** Without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  /** Express's `trust proxy`: a hop count, or a comma-separated list of addresses and subnets. */
  trustProxy: number | string;
  logLevel: (typeof LOG_LEVELS)[number];
}

export class ConfigError extends Error {}

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  const prefixes = protocols.map((protocol) => `${protocol}://`);
  return v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && prefixes.some((prefix) => url.startsWith(prefix)),
      `must be a URL that starts with ${prefixes.join(' or ')}`,
    ),
  );
}

const PORT_MESSAGE = 'must be an integer between 0 and 65535';
const PROXY_LIST_PATTERN = /^((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:/]+)(, *|$))+$/i;

const databaseEnvironmentSchema = v.object(
  { DATABASE_URL: createUrlSchema(['postgres', 'postgresql']) },
  'is required',
);

const environmentSchema = v.object(
  {
    ...databaseEnvironmentSchema.entries,
    SMTP_URL: createUrlSchema(['smtp', 'smtps']),
    MAIL_FROM: v.pipe(
      v.string(),
      v.regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an email address'),
    ),
    AUTH_SECRET: v.pipe(
      v.string(),
      v.minLength(
        MIN_AUTH_SECRET_LENGTH,
        `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`,
      ),
    ),
    MEDIA_DIRECTORY: v.string(),
    PUBLIC_URL: createUrlSchema(['https', 'http']),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.pipe(
      v.optional(v.string(), '3000'),
      v.digits(PORT_MESSAGE),
      v.toNumber(),
      v.maxValue(65_535, PORT_MESSAGE),
    ),
    TRUST_PROXY: v.optional(
      v.union(
        [
          v.pipe(v.string(), v.digits(), v.toNumber()),
          v.pipe(v.string(), v.regex(PROXY_LIST_PATTERN), v.transform(String)),
        ],
        'must be the number of proxies, or a comma-separated list of their addresses',
      ),
      '0',
    ),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
      'info',
    ),
  },
  'is required',
);

// Messages omit the received values, which can be secrets. A blank variable counts as unset.
function parseEnvironment<Output>(
  schema: v.GenericSchema<unknown, Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const result = v.safeParse(schema, Object.fromEntries(entries.filter(([, value]) => value)));
  if (!result.success) {
    const messages = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new ConfigError(`Invalid configuration: ${messages.join('; ')}`);
  }
  return result.output;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
}
