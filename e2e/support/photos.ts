import type { Locator } from '@playwright/test';
import { renderIllustration } from '../../dev/seed/illustrations';

/** Returns a 1200 x 900 JPEG that passes the automatic checks. */
export async function buildPhotoFile() {
  const { image } = await renderIllustration({
    displayNames: ['tomatoes', 'corn', 'eggs'],
    season: 'summer',
    framing: 'wide',
    variant: 0,
  });
  return { name: 'stand.jpg', mimeType: 'image/jpeg', buffer: image };
}

/** Taps `button`, which must open the image picker, and picks a photo. */
export async function pickPhoto(button: Locator) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await chooser.setFiles(await buildPhotoFile());
}
