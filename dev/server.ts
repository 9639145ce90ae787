import { randomBytes } from 'node:crypto';
import { format as formatUrl } from 'node:url';
import { createDiskMediaStorage } from '../server/src/adapters/diskMediaStorage';
import { parseConfig } from '../server/src/config';
import { createDatabase } from '../server/src/db/database';
import type { Adapters } from '../server/src/dependencies';
import { createLogger } from '../server/src/logger';
import { startServer } from '../server/src/server';
import { FakeMailer } from './fakes/FakeMailer';
import { FakePushService } from './fakes/FakePushService';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

export interface DevelopmentServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
  /** Defaults to loopback. */
  host?: string;
  /** Defaults to `warn`. */
  logLevel?: string;
  /** Receives the text of each mail and push message. */
  printMessage?: (text: string) => void;
}

export interface DevelopmentServer extends Adapters {
  apiUrl: string;
  mailer: FakeMailer;
  pushService: FakePushService;
  stop(): Promise<void>;
}

/** Starts the production server with a fake mailer and a fake push service. */
export async function startDevelopmentServer(
  options: DevelopmentServerOptions,
): Promise<DevelopmentServer> {
  const { host, port } = options;
  const hostname = !host || WILDCARD_HOSTS.includes(host) ? '127.0.0.1' : host;
  const config = parseConfig({
    DATABASE_URL: options.databaseUrl,
    // Required by the configuration, but FakeMailer opens no connection.
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Wayside <hello@wayside.test>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: options.mediaDirectory,
    PUBLIC_URL: formatUrl({ protocol: 'http', hostname, port }),
    HOST: host,
    PORT: String(port),
    LOG_LEVEL: options.logLevel || 'warn',
  });
  const logger = createLogger(config.logLevel);
  const adapters = {
    logger,
    database: createDatabase(config.databaseUrl, logger),
    mailer: new FakeMailer(options.printMessage),
    mediaStorage: createDiskMediaStorage(config.mediaDirectory),
    pushService: new FakePushService(options.printMessage),
  };

  const server = await startServer(config, adapters);
  const apiUrl = formatUrl({ protocol: 'http', hostname, port: server.port });
  return { ...adapters, apiUrl, stop: () => server.stop() };
}
