import type { Logger } from 'pino';
import type { Mailer } from './adapters/mailer';
import type { MediaStorage } from './adapters/mediaStorage';
import type { PushService } from './adapters/pushService';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Gazetteer } from './geo/gazetteer';
import type { LandIndex } from './geo/landIndex';
import type { PhotoProcessor } from './images/photoProcessor';

/** What an entry point constructs and passes to `startServer`. */
export interface Adapters {
  logger: Logger;
  database: Database;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  pushService: PushService;
}

/** What routes, jobs and services receive. */
export interface Dependencies extends Adapters {
  config: Config;
  gazetteer: Gazetteer;
  landIndex: LandIndex;
  photoProcessor: PhotoProcessor;
}
