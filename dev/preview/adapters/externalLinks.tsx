import type { ExternalLinks } from '../../../mobile/src/adapters';
import { showDialog } from './Dialog';

/** Shows `url` instead of opening it, so that the preview never contacts another host. */
async function showLink(title: string, url: string): Promise<void> {
  const link = (
    <a href={url} target="_blank" rel="noreferrer">
      {url}
    </a>
  );
  await showDialog({ title, confirmLabel: 'Close', children: <p>A phone opens {link}</p> });
}

export const externalLinks: ExternalLinks = {
  openUrl: (url) => showLink('Open link', url),
  openDirections: ({ name, lat, lng }) => showLink(`Directions to ${name}`, `geo:${lat},${lng}`),
  openAppSettings: () => showLink('Open settings', 'app-settings:'),
};
