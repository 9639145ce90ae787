import {
  type Coordinates,
  createBounds,
  getBoundsCenter,
  getBoundsSpan,
  type SearchSuggestions,
  type StandCluster,
  type StandSummary,
  WORLD_BOUNDS,
} from '@wayside/core';
import { findGoodsNames } from '../db/goodsSuggestions';
import { type DistanceCursor, findNearestStands } from '../db/nearestStands';
import type { PageRequest, SerializedPage } from '../db/pagination';
import type { Queryable } from '../db/queryable';
import { findStandClusters } from '../db/standClusters';
import { buildSearchQuery, type StandCriteria } from '../db/standFilters';

const MAX_SUGGESTION_COUNT = 5;
const GOODS_SUGGESTION_MARGIN_DEGREES = 0.5;

export interface StandSearch extends Omit<StandCriteria, 'searchQuery'> {
  /** What the user typed. Empty text matches every stand. */
  text: string;
}

/** Resolves to null when `text` matches no stand. */
async function resolveCriteria(db: Queryable, search: StandSearch): Promise<StandCriteria | null> {
  if (search.text === '') {
    return search;
  }
  const searchQuery = await buildSearchQuery(db, search.text, {
    fields: ['name', 'goods'],
    isAutocomplete: false,
  });
  return searchQuery === null ? null : { ...search, searchQuery };
}

export async function listStands(
  db: Queryable,
  search: StandSearch,
  origin: Coordinates,
  { limit, cursor }: PageRequest<DistanceCursor>,
): Promise<SerializedPage> {
  const criteria = await resolveCriteria(db, search);
  return criteria
    ? findNearestStands(db, { criteria, origin, limit, cursor })
    : { itemsJson: '[]', nextCursor: null };
}

export async function listClusters(db: Queryable, search: StandSearch): Promise<StandCluster[]> {
  const criteria = await resolveCriteria(db, search);
  return criteria ? findStandClusters(db, criteria) : [];
}

async function suggestGoods(
  db: Queryable,
  search: StandSearch,
): Promise<SearchSuggestions['goods']> {
  const searchQuery = await buildSearchQuery(db, search.text, {
    fields: ['goods'],
    isAutocomplete: true,
  });
  if (searchQuery === null) {
    return [];
  }
  const origin = getBoundsCenter(search.bounds);
  const { latSpan, lngSpan } = getBoundsSpan(search.bounds);
  const bounds = createBounds(origin, {
    latSpan: latSpan + 2 * GOODS_SUGGESTION_MARGIN_DEGREES,
    lngSpan: lngSpan + 2 * GOODS_SUGGESTION_MARGIN_DEGREES,
  });
  const criteria = { ...search, bounds, searchQuery };
  return findGoodsNames(db, { criteria, origin, limit: MAX_SUGGESTION_COUNT });
}

async function suggestStands(db: Queryable, search: StandSearch): Promise<StandSummary[]> {
  const searchQuery = await buildSearchQuery(db, search.text, {
    fields: ['name'],
    isAutocomplete: true,
  });
  if (searchQuery === null) {
    return [];
  }
  const { itemsJson } = await findNearestStands(db, {
    criteria: { ...search, bounds: WORLD_BOUNDS, searchQuery },
    origin: getBoundsCenter(search.bounds),
    limit: MAX_SUGGESTION_COUNT,
  });
  return JSON.parse(itemsJson) as StandSummary[];
}

export async function listSuggestions(
  db: Queryable,
  search: StandSearch,
): Promise<SearchSuggestions> {
  const [goods, stands] = await Promise.all([suggestGoods(db, search), suggestStands(db, search)]);
  return { goods, stands };
}
