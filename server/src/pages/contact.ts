import escapeHtml from 'escape-html';

/** `mailFrom` is `address` or `Name <address>`. */
function renderContactLink(mailFrom: string): string {
  const address = escapeHtml(mailFrom.replace(/^.*<|>$/g, ''));
  return `<a href="mailto:${address}">${address}</a>`;
}

/** The requests that the operator accepts by email. */
export function renderContactSections(mailFrom: string): string {
  const contactLink = renderContactLink(mailFrom);
  return `
    <section id="remove-listing" class="callout">
      <h2>Is your home listed?</h2>
      <p>To have it taken off the map, open the stand in the app and report it as private. Those
        reports go to the front of the line. Or write to ${contactLink} with the stand’s name and
        town. You don’t need an account to write to us.</p>
    </section>
    <section id="delete-account">
      <h2>Deleting your account</h2>
      <p>In the app, open Profile and choose Delete account. Without the app, write to
        ${contactLink} from the address you sign in with.</p>
      <p>This removes your email address, name, photos, updates, favorites, follows, plans,
        check-ins, blocks, claims and stand ownership. Stands you added and reports you filed stay,
        with no link to you.</p>
    </section>
    <section id="contact">
      <h2>Questions</h2>
      <p>Write to ${contactLink}.</p>
    </section>`;
}
