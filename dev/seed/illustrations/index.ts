import sharp from 'sharp';
import type { PhotoVariant } from '../../../server/src/adapters/mediaStorage';
import type { DisplayName } from './displays';
import { drawLandscape, type SeasonName } from './landscape';
import { drawStand } from './structures';
import { drawGroup } from './svg';

export const ILLUSTRATION_SIZE = { width: 1200, height: 900 };
const THUMBNAIL_WIDTH = 400;
const VIEW_BOXES = { wide: '0 0 1200 900', closeUp: '340 295 520 390' };

export interface Illustration {
  displayNames: DisplayName[];
  season: SeasonName;
  framing: keyof typeof VIEW_BOXES;
  /** Illustrations with the same variant show the same stand in the same landscape. */
  variant: number;
}

function drawIllustration({ displayNames, season, framing, variant }: Illustration): string {
  const { width, height } = ILLUSTRATION_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${VIEW_BOXES[framing]}">
    ${drawLandscape(season, variant)}
    ${drawGroup([drawStand(displayNames, variant)], { x: 600, y: 700 })}
  </svg>`;
}

/** Renders the JPEG files of a photo. */
export async function renderIllustration(
  illustration: Illustration,
): Promise<Record<PhotoVariant, Buffer>> {
  const svg = Buffer.from(drawIllustration(illustration));
  const image = await sharp(svg).jpeg({ quality: 90 }).toBuffer();
  const thumbnail = await sharp(image).resize(THUMBNAIL_WIDTH).jpeg({ quality: 90 }).toBuffer();
  return { image, thumbnail };
}
