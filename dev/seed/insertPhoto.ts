import {
  createStoragePath,
  getPhotoKey,
  PHOTO_VARIANTS,
} from '../../server/src/adapters/mediaStorage';
import type { SeedContext } from './context';
import { getCyclicItem } from './cyclicItem';
import { type Illustration, ILLUSTRATION_SIZE, renderIllustration } from './illustrations';
import type { SeasonName } from './illustrations/landscape';
import { insertRow } from './insertRow';

const SEASON_NAMES: SeasonName[] = ['winter', 'spring', 'summer', 'autumn'];

/** Winter is December to February. */
function getSeasonName(date: Date): SeasonName {
  return getCyclicItem(SEASON_NAMES, Math.floor((date.getMonth() + 1) / 3));
}

/** Stores an illustration in the season of `row.created_at`. The photo is approved by default. */
export async function insertPhoto(
  { db, mediaStorage }: Pick<SeedContext, 'db' | 'mediaStorage'>,
  illustration: Omit<Illustration, 'season'>,
  row: Record<string, unknown> & { created_at: Date },
): Promise<void> {
  const files = await renderIllustration({
    ...illustration,
    season: getSeasonName(row.created_at),
  });
  const storagePath = createStoragePath();
  await Promise.all(
    PHOTO_VARIANTS.map((variant) =>
      mediaStorage.writeFile(getPhotoKey(storagePath, variant), files[variant]),
    ),
  );
  await insertRow(db, 'photos', {
    storage_path: storagePath,
    status: 'approved',
    ...ILLUSTRATION_SIZE,
    ...row,
  });
}
