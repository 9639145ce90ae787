import { PLAN_RETENTION_DAYS, RECENT_CHECK_IN_DAYS } from '@wayside/core';
import { REJECTED_PHOTO_RETENTION_DAYS } from '../db/cleanup';
import { SESSION_IDLE_DAYS } from '../db/sessions';
import { renderContactSections } from './contact';
import { renderPage } from './layout';

export function renderPrivacyPage(mailFrom: string): string {
  return renderPage(
    'Privacy',
    `<p>Wayside has no ads, no analytics and no tracking. You can browse without an account.</p>
    <h2>Your location</h2>
    <p>The app sends us the map area you’re looking at, what you search for and, if you allow it,
      your position. We use them to find and sort stands. We don’t store or log them.</p>
    <p>The map is drawn by Apple on iPhone and by Google on Android, so they see the area you view,
      under their own privacy policies. Directions open in your maps app.</p>
    <h2>What everyone can see</h2>
    <ul>
      <li>Stands you add, with their pin and address, but not who added them.</li>
      <li>Your photos and updates, with the name you chose. We remove the location and camera
        details from every photo.</li>
      <li>Your check-ins, without your name.</li>
    </ul>
    <h2>What stays private</h2>
    <ul>
      <li>Your email address. We use it to send sign-in codes and, if you turn notifications on,
        news from stands you follow.</li>
      <li>Your favorites, follows, plans and blocks. Owners see only how many people follow
        them.</li>
      <li>Your claims, proof photos and reports, which moderators read. If you report incorrect
        details, the owner may see your note, without your name.</li>
    </ul>
    <h2>How long we keep it</h2>
    <ul>
      <li>Plans: ${PLAN_RETENTION_DAYS} days. Check-ins: ${RECENT_CHECK_IN_DAYS} days.</li>
      <li>Rejected photos: ${REJECTED_PHOTO_RETENTION_DAYS} days, so you can read why. Proof photos:
        until your claim is decided.</li>
      <li>Your sign-in: until you sign out, or ${SESSION_IDLE_DAYS} days without use.</li>
      <li>To limit sign-in requests, a scrambled form of your email and internet address: about
        2 hours at most.</li>
      <li>Everything else in your account: until you delete it.</li>
    </ul>
    ${renderContactSections(mailFrom)}`,
  );
}
