import type { SearchSuggestions } from '@wayside/core';
import { buildNearestStandsSql, type NearestStandsRequest } from './nearestStands';
import type { Queryable } from './queryable';
import { buildStatement } from './sqlParameters';

const SAMPLED_STAND_COUNT = 50;

/**
 * Returns the matching goods names of the nearest matching stands, most common first. Names that
 * differ only in case, accents or plurals count as one.
 */
export function findGoodsNames(
  db: Queryable,
  request: NearestStandsRequest,
): Promise<SearchSuggestions['goods']> {
  const statement = buildStatement(
    (bindParameter) => `SELECT mode() WITHIN GROUP (ORDER BY item.name) AS name
      FROM (${buildNearestStandsSql({ ...request, limit: SAMPLED_STAND_COUNT }, bindParameter)}) stand
      JOIN searchable_goods_items item ON item.stand_id = stand.id
      WHERE item.name_vector @@ ${bindParameter(request.criteria.searchQuery)}::tsquery
      GROUP BY item.name_vector
      ORDER BY count(*) DESC, name LIMIT ${bindParameter(request.limit)}`,
  );
  return db.queryRows(...statement);
}
