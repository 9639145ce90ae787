import {
  type Bounds,
  type Category,
  type LocalTime,
  MINUTES_PER_DAY,
  type StandFilter,
} from '@wayside/core';
import type { Queryable } from './queryable';
import type { BindParameter } from './sqlParameters';

/** The text of a `tsquery` over the lexemes of `stands.search_vector`. */
export type SearchQuery = string;

export interface StandCriteria extends Pick<StandFilter, 'categories' | 'hours'> {
  bounds: Bounds;
  localTime: LocalTime;
  searchQuery?: SearchQuery;
}

interface SearchOptions {
  fields: ('name' | 'goods')[];
  /** Treats each word as a prefix, even one that is already a complete goods word. */
  isAutocomplete: boolean;
}

/** Expands the prefixes and typos of `text`. Resolves to null when no stand can match. */
export async function buildSearchQuery(
  db: Queryable,
  text: string,
  { fields, isAutocomplete }: SearchOptions,
): Promise<SearchQuery | null> {
  const { query } = await db.queryRow<{ query: SearchQuery | null }>(
    'SELECT build_search_query($1, $2, $3) AS query',
    [text, fields, isAutocomplete],
  );
  return query;
}

/** `box` reorders its corners, so `bounds` must not cross the antimeridian. */
export function formatBox(bounds: Bounds): string {
  return bounds.join(',');
}

function buildCategoryConditions(categories: Category[], bindParameter: BindParameter): string[] {
  const lexemes = categories.map((category) => `'category:${category}'`);
  return lexemes.length > 0 ? [`stand.search_vector @@ ${bindParameter(lexemes.join('|'))}`] : [];
}

function buildHoursConditions(
  { hours, localTime }: StandCriteria,
  bindParameter: BindParameter,
): string[] {
  if (hours === 'any') {
    return [];
  }
  const seasonCondition = `stand.season_days @> ${bindParameter(localTime.dayOfYear)}::integer`;
  if (hours === 'unknown') {
    return [seasonCondition, 'stand.daily_open_span IS NULL'];
  }
  const minuteOfWeek = `${bindParameter(localTime.minuteOfWeek)}::integer`;
  // open_minutes decides. daily_open_span is its approximation in the index.
  return [
    seasonCondition,
    `stand.open_minutes @> ${minuteOfWeek}`,
    `stand.daily_open_span @> ${minuteOfWeek} % ${MINUTES_PER_DAY}`,
  ];
}

function buildSearchConditions(searchQuery: SearchQuery, bindParameter: BindParameter): string[] {
  const query = `${bindParameter(searchQuery)}::tsquery`;
  const wordCondition = `stand.search_vector @@ ${query}`;
  // Keeps "sweet corn" from matching a stand that has "Sweet peas" and "Corn meal".
  const sameGoodsCondition = `EXISTS (
    SELECT FROM unnest(stand.goods_vectors) goods_vector
    WHERE (goods_vector || stand.name_vector) @@ ${query}
  )`;
  const hasSeveralWords = searchQuery.includes('&');
  return hasSeveralWords ? [wordCondition, sameGoodsCondition] : [wordCondition];
}

/** Returns the SQL condition on `searchable_stands stand` for every criterion but `bounds`. */
export function buildFilterCondition(
  criteria: StandCriteria,
  bindParameter: BindParameter,
): string {
  const conditions = [
    ...buildCategoryConditions(criteria.categories, bindParameter),
    ...buildHoursConditions(criteria, bindParameter),
    ...(criteria.searchQuery ? buildSearchConditions(criteria.searchQuery, bindParameter) : []),
  ];
  return conditions.join(' AND ') || 'true';
}
