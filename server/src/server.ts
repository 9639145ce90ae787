import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Config } from './config';
import { assertRestrictedRole } from './db/database';
import { migrateDatabase } from './db/migrations';
import type { Adapters, Dependencies } from './dependencies';
import { loadGazetteer } from './geo/gazetteer';
import { loadLandIndex } from './geo/landIndex';
import { createHttpServer } from './httpServer';
import { createPhotoProcessor } from './images/photoProcessor';
import { startJobRunner } from './jobs/runner';

const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes `adapters.database`. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // close() ends only the connections that are idle now; this ends the others after their response.
  httpServer.keepAliveTimeout = 1;
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
}

export async function startServer(config: Config, adapters: Adapters): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl, adapters.logger);
  await assertRestrictedRole(adapters.database);

  const dependencies: Dependencies = {
    ...adapters,
    config,
    gazetteer: loadGazetteer(),
    landIndex: loadLandIndex(),
    photoProcessor: createPhotoProcessor(),
  };
  const httpServer = createHttpServer(createApp(dependencies));
  await once(httpServer.listen(config.port, config.host), 'listening');
  const jobRunner = await startJobRunner(dependencies);

  const { port } = httpServer.address() as AddressInfo;
  adapters.logger.info({ host: config.host, port }, 'server started');

  return {
    port,
    async stop() {
      adapters.logger.info('server stopping');
      await Promise.all([closeHttpServer(httpServer), jobRunner.stop()]);
      await Promise.all([dependencies.photoProcessor.close(), adapters.database.close()]);
      adapters.logger.info('server stopped');
    },
  };
}
