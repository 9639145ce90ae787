import type { GoodsItem, StandDetail, StandSummary } from '../api/stands';
import { type Category, CATEGORY_LABELS } from './categories';
import { getOpenStatus } from './openStatus';
import { normalizeSearchText } from './searchText';
import { isInSeason } from './season';

export interface StandFilter {
  /** Combined with OR. An empty list accepts every category. */
  categories: Category[];
  /** `unknown` accepts the in-season stands that have no hours. */
  hours: 'any' | 'open_now' | 'unknown';
  query: string;
}

type CachedStand = StandSummary & Partial<Pick<StandDetail, 'goods' | 'otherGoods'>>;

const OPEN_STATE_BY_HOURS_FILTER = { open_now: 'open', unknown: 'unknown' } as const;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** Gives a singular and its plural the same result: "berry" and "berries" become "berri". */
function stemWord(word: string): string {
  return word
    .replace(/(..[^s])s$/, '$1')
    .replace(/([iosx]|ch|sh)e$/, '$1')
    .replace(/y$/, 'i');
}

function containsTerms(text: string, terms: string[]): boolean {
  const words = splitWords(text);
  return terms.every((term) =>
    words.some((word) => word.startsWith(term) || stemWord(word) === stemWord(term)),
  );
}

function findMatchedItem(stand: CachedStand, terms: string[], now: Date): GoodsItem | undefined {
  // A summary has no goods, but may carry the item that an earlier search matched.
  const knownItems = stand.goods ?? (stand.matchedItem ? [stand.matchedItem] : []);
  const items = knownItems.filter((item) => containsTerms(item.name, terms));
  return items.find((item) => item.inStock && isInSeason(item, now)) ?? items[0];
}

function getSearchableTexts(stand: CachedStand): string[] {
  const labels = stand.categories.map((category) => CATEGORY_LABELS[category]);
  return [stand.name, stand.otherGoods ?? '', ...labels];
}

// An unchanged stand keeps its identity, so that memoized rows and markers do not render again.
function setMatchedItem(stand: StandSummary, matchedItem: GoodsItem | undefined): StandSummary {
  return stand.matchedItem === matchedItem ? stand : { ...stand, matchedItem };
}

function searchStands(stands: CachedStand[], query: string, now: Date): StandSummary[] {
  const terms = splitWords(query);
  if (terms.length === 0) {
    return [];
  }
  return stands.flatMap((stand) => {
    const matchedItem = findMatchedItem(stand, terms, now);
    const hasMatchingText = getSearchableTexts(stand).some((text) => containsTerms(text, terms));
    return matchedItem || hasMatchingText ? [setMatchedItem(stand, matchedItem)] : [];
  });
}

function matchesCategories(stand: StandSummary, categories: Category[]): boolean {
  return (
    categories.length === 0 || categories.some((category) => stand.categories.includes(category))
  );
}

function matchesHours(stand: StandSummary, hours: StandFilter['hours'], now: Date): boolean {
  return hours === 'any' || getOpenStatus(stand, now).state === OPEN_STATE_BY_HOURS_FILTER[hours];
}

/**
 * Filters cached stands while offline, and sets or clears each `matchedItem`. Unlike the server's
 * search, it does not correct typos.
 */
export function filterStands(
  stands: CachedStand[],
  { categories, hours, query }: StandFilter,
  now: Date,
): StandSummary[] {
  const candidates = stands.filter(
    (stand) => matchesCategories(stand, categories) && matchesHours(stand, hours, now),
  );
  return query.trim() === ''
    ? candidates.map((stand) => setMatchedItem(stand, undefined))
    : searchStands(candidates, query, now);
}
