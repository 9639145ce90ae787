import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createSignInCodePlugin } from './bundler/signInCodePlugin';
import { createViteConfig } from './bundler/viteConfig';
import type { FakeMailer } from './fakes/FakeMailer';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface PreviewOptions {
  apiUrl: string;
  port: number;
  cacheDirectory: string;
  watchesFiles: boolean;
  /** When set, the page displays this mailer's latest sign-in code. */
  mailer?: FakeMailer;
}

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves the app to a browser, and proxies `/api` to `apiUrl` so that the API needs no CORS. */
export async function startPreviewServer(options: PreviewOptions): Promise<PreviewServer> {
  const vite = await import('vite');
  const httpServer = createServer();
  await once(httpServer.listen(options.port, LOOPBACK_ADDRESS), 'listening');

  const viteServer = await vite.createServer(
    vite.mergeConfig(await createViteConfig(), {
      cacheDir: options.cacheDirectory,
      plugins: options.mailer ? [createSignInCodePlugin(options.mailer)] : [],
      server: {
        // Outside middleware mode, Vite exits the process on SIGTERM before the API has stopped.
        middlewareMode: true,
        // Needed without HMR too: Vite's client throws when it cannot connect.
        ws: { server: httpServer },
        hmr: options.watchesFiles,
        watch: options.watchesFiles ? {} : null,
        proxy: {
          '/api/': { target: options.apiUrl, rewrite: (url: string) => url.replace('/api', '') },
        },
      },
    }),
  );
  httpServer.on('request', viteServer.middlewares);

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      await viteServer.close();
      httpServer.close().closeAllConnections();
    },
  };
}
