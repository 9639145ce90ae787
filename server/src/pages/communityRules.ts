import { renderContactSections } from './contact';
import { renderPage } from './layout';

export function renderCommunityRulesPage(mailFrom: string): string {
  return renderPage(
    'Community rules',
    `<p>Many stands are at someone’s home. Be a good neighbor, on the map and at the roadside.</p>
    <h2>When you post</h2>
    <ul>
      <li><strong>Add real stands</strong> that sell to the public, once each.</li>
      <li><strong>Say what you saw.</strong> No false check-ins or reports, and claim only a stand
        you run.</li>
      <li><strong>Share your own photos</strong> of the stand and its goods. Leave out people,
        license plates and the inside of homes.</li>
      <li><strong>Keep it decent.</strong> Hate, harassment, sexual or violent content, spam and
        illegal goods are not tolerated.</li>
    </ul>
    <h2>When you visit</h2>
    <p>Park safely, stay by the stand and pay what’s asked, even when nobody’s there.</p>
    <h2>When something’s wrong</h2>
    <ul>
      <li>Report any stand, photo or update in the app. When three people report it, it’s hidden
        until a moderator has looked.</li>
      <li>Block the author of a photo or update to stop seeing what they post. They aren’t told.</li>
      <li>New stands, photos and updates are checked automatically before they appear. Moderators
        can remove content and suspend accounts that break these rules.</li>
    </ul>
    ${renderContactSections(mailFrom)}`,
  );
}
