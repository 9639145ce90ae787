import type { SignInCode } from '../fakes/FakeMailer';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 60_000;

async function fetchRecentCode(): Promise<SignInCode | null> {
  const response = await fetch('/latest-sign-in-code');
  const latest = (await response.json()) as SignInCode | null;
  return latest && Date.now() - latest.sentAt < DISPLAY_DURATION_MS ? latest : null;
}

async function updateNotice(notice: HTMLElement): Promise<void> {
  // The request fails while the browser is offline.
  const recent = await fetchRecentCode().catch(() => null);
  notice.hidden = recent === null;
  notice.textContent = recent && `Sign-in code ${recent.code} for ${recent.email}`;
}

if (window.self === window.top) {
  const notice = document.createElement('aside');
  notice.className = 'sign-in-code';
  notice.hidden = true;
  document.body.append(notice);
  setInterval(() => {
    void updateNotice(notice);
  }, POLL_INTERVAL_MS);
}
