import { isInSeason } from '@wayside/core';
import { subDays } from 'date-fns/subDays';
import { getPastDate, type SeedContext } from './context';
import { getCyclicItem } from './cyclicItem';
import { GOODS, type SeedGoodsItem } from './goods';
import { insertPhoto } from './insertPhoto';
import { insertRow } from './insertRow';
import { insertStand } from './insertStand';
import { SEASONS } from './schedules';
import { type SeedStand, STANDS } from './stands';

const LISTING_AGE_DAYS = 380;
const DAYS_BETWEEN_UPDATES = 4;
// One age in each season.
const PHOTO_AGES_DAYS = [0, 91, 182, 273];

/** An inserted stand. Its `index` in `STANDS` selects its generated content. */
interface Listing extends SeedStand {
  id: string;
  index: number;
  /** The owner, or the submitter of an unclaimed stand. */
  authorId: string;
  updatedAt: Date;
}

function listAvailableGoods(stand: SeedStand, date: Date): SeedGoodsItem[] {
  if (!isInSeason(stand.season ?? SEASONS.yearRound, date)) {
    return [];
  }
  return stand.goods
    .filter((key) => !stand.soldOutGoods?.includes(key))
    .map((key) => GOODS[key])
    .filter((item) => isInSeason(item.season, date));
}

async function insertListing(
  { db, userIds }: SeedContext,
  stand: SeedStand,
  index: number,
): Promise<Listing> {
  const goods = stand.goods.map((key) => GOODS[key]);
  const authorId =
    stand.owner === 'testLogin' ? userIds.owner : getCyclicItem(userIds.members, index);
  const updatedAt = getPastDate({ days: stand.daysSinceUpdate, hours: (index + 1) / 10 });
  const id = await insertStand(db, {
    ...stand,
    ...stand.season,
    categories: [...new Set(goods.map((item) => item.category))],
    otherGoods: goods.find((item) => item.category === 'other')?.name,
    selfServe: stand.payment.includes('honor_box'),
    createdBy: authorId,
    createdAt: getPastDate({ days: LISTING_AGE_DAYS }),
    updatedAt,
  });
  return { ...stand, id, index, authorId, updatedAt };
}

async function insertGoods({ db }: SeedContext, listing: Listing): Promise<void> {
  for (const key of listing.goods) {
    const { name, category, note, season } = GOODS[key];
    await insertRow(db, 'goods_items', {
      stand_id: listing.id,
      name,
      category,
      note,
      in_stock: !listing.soldOutGoods?.includes(key),
      season_start: season.seasonStart,
      season_end: season.seasonEnd,
      stock_updated_at: listing.updatedAt,
      updated_at: listing.updatedAt,
    });
  }
}

async function insertOwnership({ db, userIds }: SeedContext, listing: Listing): Promise<void> {
  const ownership = {
    stand_id: listing.id,
    user_id: listing.authorId,
    created_at: getPastDate({ days: LISTING_AGE_DAYS - 1 }),
  };
  await insertRow(db, 'stand_owners', ownership);
  await insertRow(db, 'claims', {
    ...ownership,
    statement: 'My family runs this stand.',
    status: 'approved',
    decided_by: userIds.moderator,
  });
}

async function insertUpdates(context: SeedContext, listing: Listing): Promise<void> {
  const goods = listAvailableGoods(listing, new Date());
  for (const updateIndex of goods.keys()) {
    const item = getCyclicItem(goods, listing.index + updateIndex);
    const postedAt = subDays(listing.updatedAt, updateIndex * DAYS_BETWEEN_UPDATES);
    const update = await insertRow(context.db, 'stand_updates', {
      stand_id: listing.id,
      author_id: listing.authorId,
      text: item.announcement,
      status: 'approved',
      effective_at: postedAt,
      created_at: postedAt,
      published_at: postedAt,
    });
    if (updateIndex === 0 && listing.index % 2 === 0) {
      await insertPhoto(
        context,
        { displayNames: [item.display], framing: 'closeUp', variant: listing.index },
        {
          stand_id: listing.id,
          uploader_id: listing.authorId,
          update_id: update.id,
          created_at: postedAt,
        },
      );
    }
  }
}

function getGallerySize({ owner, hours }: Listing): number {
  if (owner === 'testLogin') {
    return 4;
  }
  // A stand with unknown hours represents a minimal submission.
  return hours === null ? 0 : 1;
}

async function insertGallery(context: SeedContext, listing: Listing): Promise<void> {
  const fullyStocked = { ...listing, soldOutGoods: [] };
  const scenes = PHOTO_AGES_DAYS.map((_, index) =>
    getCyclicItem(PHOTO_AGES_DAYS, Math.floor(listing.index / 3) + index),
  )
    .map((ageDays) => subDays(listing.updatedAt, ageDays))
    .map((takenAt) => ({ takenAt, goods: listAvailableGoods(fullyStocked, takenAt) }))
    .filter(({ goods }) => goods.length > 0)
    .slice(0, getGallerySize(listing));

  for (const { takenAt, goods } of scenes) {
    await insertPhoto(
      context,
      { displayNames: goods.map((item) => item.display), framing: 'wide', variant: listing.index },
      {
        stand_id: listing.id,
        uploader_id: listing.authorId,
        caption: `${getCyclicItem(goods, 0).name} at the stand`,
        created_at: takenAt,
      },
    );
  }
}

async function insertFollowers({ db, userIds }: SeedContext, listing: Listing): Promise<void> {
  await db.executeStatement(
    'INSERT INTO follows (stand_id, user_id) SELECT $1, unnest($2::uuid[])',
    [listing.id, userIds.members.slice(listing.index + 2)],
  );
}

async function insertCheckIns({ db, userIds }: SeedContext, listing: Listing): Promise<void> {
  const checkInCount = getCyclicItem([3, 1, 2, 0], listing.index);
  for (let checkInIndex = 0; checkInIndex < checkInCount; checkInIndex++) {
    const visitedAt = getPastDate({ days: checkInIndex * 2, hours: 2 + listing.index * 3 });
    const goods = listAvailableGoods(listing, visitedAt);
    await insertRow(db, 'check_ins', {
      stand_id: listing.id,
      user_id: getCyclicItem(userIds.members, listing.index + checkInIndex + 1),
      is_open: goods.length > 0,
      categories: [...new Set(goods.map((item) => item.category))],
      effective_at: visitedAt,
      created_at: visitedAt,
    });
  }
}

export async function insertListings(context: SeedContext): Promise<void> {
  for (const [index, stand] of STANDS.entries()) {
    const listing = await insertListing(context, stand, index);
    await insertGoods(context, listing);
    await insertGallery(context, listing);
    await insertCheckIns(context, listing);
    if (listing.owner) {
      await insertOwnership(context, listing);
      await insertUpdates(context, listing);
      await insertFollowers(context, listing);
    }
  }
}
