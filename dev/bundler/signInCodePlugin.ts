import type { Plugin } from 'vite';
import type { FakeMailer } from '../fakes/FakeMailer';

/** Serves the latest sign-in code, and adds the script that displays it to the preview's page. */
export function createSignInCodePlugin(mailer: FakeMailer): Plugin {
  return {
    name: 'sign-in-code',
    configureServer(server) {
      server.middlewares.use('/latest-sign-in-code', (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(mailer.listSignInCodes().at(-1) ?? null));
      });
    },
    transformIndexHtml: () => [
      { tag: 'script', attrs: { type: 'module', src: '/signInCode.ts' }, injectTo: 'body' },
    ],
  };
}
