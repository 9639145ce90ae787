import { readFileSync } from 'node:fs';

const HEADING_FONT_BASE64 = readFileSync(
  require.resolve('@fontsource/comfortaa/files/comfortaa-latin-700-normal.woff2'),
  'base64',
);

/** The colors and type sizes match `mobile/src/styles/theme.ts`. */
export const STYLESHEET = `
  @font-face {
    font-family: Comfortaa;
    font-weight: 700;
    src: url(data:font/woff2;base64,${HEADING_FONT_BASE64}) format('woff2');
  }
  :root {
    color-scheme: light dark;
    --primary: #40e0d0;
    --on-primary: #111827;
    --link: #007e7e;
    --background: #ffffff;
    --highlight: #e6fbf9;
    --text: #111827;
    --divider: #d3d3d3;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --link: #40e0d0;
      --background: #101214;
      --highlight: #162d2d;
      --text: #f9fafb;
      --divider: #2b3137;
    }
  }
  body {
    max-width: 40rem;
    margin: 0 auto;
    padding: 24px 16px;
    background: var(--background);
    color: var(--text);
    font: 1rem/1.5 system-ui, sans-serif;
    overflow-wrap: anywhere;
  }
  header, h1, h2, button { font-family: Comfortaa, sans-serif; font-weight: 700; }
  header { color: var(--link); font-size: 1.125rem; }
  h1 { margin: 16px 0; font-size: 1.75rem; line-height: 1.25; }
  h2 { margin: 32px 0 8px; font-size: 1.125rem; }
  p, ul, li { margin: 8px 0; }
  ul { padding-left: 24px; }
  a, ::marker { color: var(--link); }
  .callout { margin-top: 24px; padding: 8px 16px; border-radius: 12px; background: var(--highlight); }
  .callout h2 { margin-top: 8px; }
  button {
    width: 100%;
    min-height: 48px;
    margin-top: 16px;
    border: 0;
    border-radius: 999px;
    background: var(--primary);
    color: var(--on-primary);
    font-size: 1rem;
    cursor: pointer;
  }
  button:active { opacity: 0.7; }
  footer { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 32px; border-top: 1px solid var(--divider); }
  footer a { padding: 12px 0; font-size: 0.875rem; }
`;
