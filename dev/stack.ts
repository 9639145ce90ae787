import fs from 'node:fs/promises';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from './database';
import { startPreviewServer } from './previewServer';
import { seedDatabase } from './seed';
import {
  type DevelopmentServer,
  type DevelopmentServerOptions,
  startDevelopmentServer,
} from './server';

export interface StackOptions extends Pick<DevelopmentServerOptions, 'host' | 'logLevel'> {
  /** Also names the stack's directory in `.data/`, which holds its media and its Vite cache. */
  databaseName: string;
  /** Defaults to a free port. */
  apiPort?: number;
  /** Defaults to a free port. */
  previewPort?: number;
  /** Updates the preview when a source file changes. Defaults to false. */
  watchesFiles?: boolean;
  /** Prints mail and push messages, and shows sign-in codes in the preview. Defaults to false. */
  showsMessages?: boolean;
}

export interface DevelopmentStack extends DevelopmentServer {
  previewUrl: string;
}

function getDataDirectory(databaseName: string): string {
  return path.join(__dirname, '../.data', databaseName);
}

/** Creates, migrates and seeds the database if necessary, and starts the API and the preview. */
export async function startDevelopmentStack({
  databaseName,
  apiPort = 0,
  previewPort = 0,
  watchesFiles = false,
  showsMessages = false,
  ...serverOptions
}: StackOptions): Promise<DevelopmentStack> {
  const dataDirectory = getDataDirectory(databaseName);
  const server = await startDevelopmentServer({
    ...serverOptions,
    databaseUrl: await ensureDatabase(databaseName),
    mediaDirectory: path.join(dataDirectory, 'media'),
    port: apiPort,
    printMessage: showsMessages ? console.log : undefined,
  });

  try {
    await seedDatabase(server.database, server.mediaStorage);
    const preview = await startPreviewServer({
      apiUrl: server.apiUrl,
      port: previewPort,
      // Vite's plugins skip the bundled packages only when their path contains node_modules.
      cacheDirectory: path.join(dataDirectory, 'node_modules/.vite'),
      watchesFiles,
      mailer: showsMessages ? server.mailer : undefined,
    });
    return {
      ...server,
      previewUrl: preview.url,
      async stop() {
        await preview.stop();
        await server.stop();
      },
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}

/** Deletes the database and the files of a stopped stack. */
export async function deleteStackData(databaseName: string): Promise<void> {
  await dropDatabase(databaseName);
  await fs.rm(getDataDirectory(databaseName), { recursive: true, force: true });
}
