import escapeHtml from 'escape-html';
import { STYLESHEET } from './stylesheet';

/** `contentHtml` is inserted as markup, so its caller escapes any value in it. */
export function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Wayside</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>Wayside</header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${contentHtml}
    </main>
    <footer><a href="privacy">Privacy</a> <a href="community-rules">Community rules</a></footer>
  </body>
</html>`;
}
