import { renderPage } from './layout';

// A form without an action posts to the page's own URL, which holds the token.
export const UNSUBSCRIBE_FORM_PAGE = renderPage(
  'Turn off emails?',
  `<p>You’ll stop getting emails from the stands you follow. Their news will still be in the app,
    under Following.</p>
  <form method="post"><button>Turn off emails</button></form>`,
);

export const UNSUBSCRIBED_PAGE = renderPage(
  'Emails are off',
  `<p>You won’t get more emails from the stands you follow. To turn them back on, open Profile in
    the app.</p>`,
);

export const INVALID_LINK_PAGE = renderPage(
  'This link doesn’t work',
  `<p>Part of it may be missing. Try the link in your latest email from Wayside, or turn off
    notifications under Profile in the app.</p>`,
);
