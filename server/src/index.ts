import { once } from 'node:events';
import dotenv from 'dotenv';
import { createDiskMediaStorage } from './adapters/diskMediaStorage';
import { createEmailPushService } from './adapters/emailPushService';
import { createSmtpMailer } from './adapters/smtpMailer';
import { parseConfig } from './config';
import { RESPONSE_TIMEOUTS } from './db/connections';
import { createDatabase } from './db/database';
import { createLogger } from './logger';
import { startServer } from './server';

async function runServer(): Promise<void> {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const database = createDatabase(config.databaseUrl, logger, RESPONSE_TIMEOUTS);
  const mailer = createSmtpMailer(config);

  const server = await startServer(config, {
    logger,
    database,
    mailer,
    mediaStorage: createDiskMediaStorage(config.mediaDirectory),
    pushService: createEmailPushService(config, database, mailer),
  });

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
