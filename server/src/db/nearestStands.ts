import { type Coordinates, splitAtAntimeridian } from '@wayside/core';
import { encodeCursor, type PageRequest, type SerializedPage } from './pagination';
import { GOODS_ITEM_JSON } from './projections';
import type { Queryable } from './queryable';
import { type BindParameter, buildStatement } from './sqlParameters';
import { buildFilterCondition, formatBox, type StandCriteria } from './standFilters';

/** `distance` is between unit vectors. The id orders the stands that share a distance. */
export type DistanceCursor = [distance: number, id: string];

export interface NearestStandsRequest extends PageRequest<DistanceCursor> {
  criteria: StandCriteria;
  origin: Coordinates;
}

/** Returns SQL for the nearest stands' `id`, `summary`, `name_vector` and `distance`, in order. */
export function buildNearestStandsSql(
  { criteria, origin, limit, cursor }: NearestStandsRequest,
  bindParameter: BindParameter,
): string {
  // The subquery computes the origin's vector once instead of once for each row.
  const distance = `stand.unit_vector <->
    (SELECT convert_to_unit_vector(${bindParameter(origin.lat)}, ${bindParameter(origin.lng)}))`;
  const cursorCondition = cursor
    ? `(${distance}, stand.id) > (${bindParameter(cursor[0])}, ${bindParameter(cursor[1])})`
    : 'true';
  const filterCondition = buildFilterCondition(criteria, bindParameter);
  const rowCount = bindParameter(limit);

  // The index orders by distance alone, so each area returns all ties for the sort by id.
  const areaQueries = splitAtAntimeridian(criteria.bounds).map(
    (area) => `(
      SELECT stand.id, stand.summary, stand.name_vector, ${distance} AS distance
      FROM searchable_stands stand
      WHERE stand.location <@ ${bindParameter(formatBox(area))}::box
        AND ${filterCondition} AND ${cursorCondition}
      ORDER BY distance FETCH FIRST ${rowCount} ROWS WITH TIES
    )`,
  );
  return `SELECT * FROM (${areaQueries.join(' UNION ALL ')}) stand
    ORDER BY distance, id LIMIT ${rowCount}`;
}

/** Returns SQL for the JSON text of `stand`, with `matchedItem` when the search matches an item. */
function buildSummarySql(
  { searchQuery, localTime }: StandCriteria,
  bindParameter: BindParameter,
): string {
  if (!searchQuery) {
    return 'stand.summary::text';
  }
  const query = `${bindParameter(searchQuery)}::tsquery`;
  const dayOfYear = bindParameter(localTime.dayOfYear);
  // An item matches by itself, or supplies the words that the name lacks, as in "miller eggs".
  return `coalesce((
    SELECT '{"matchedItem":' || ${GOODS_ITEM_JSON} || ',' || right(stand.summary::text, -1)
    FROM searchable_goods_items item
    WHERE item.stand_id = stand.id AND (
      item.name_vector @@ ${query}
      OR ((item.name_vector || stand.name_vector) @@ ${query} AND NOT stand.name_vector @@ ${query})
    )
    ORDER BY item.name_vector @@ ${query} DESC,
      item.in_stock AND is_in_season(item.season_start, item.season_end, ${dayOfYear}) DESC,
      item.created_at
    LIMIT 1
  ), stand.summary::text)`;
}

/** Lists `StandSummary` by concatenating the stored summaries. */
export async function findNearestStands(
  db: Queryable,
  request: NearestStandsRequest,
): Promise<SerializedPage> {
  const statement = buildStatement((bindParameter) => {
    const limit = `${bindParameter(request.limit)}::integer`;
    // The extra row shows that a next page exists.
    const standsSql = buildNearestStandsSql(
      { ...request, limit: request.limit + 1 },
      bindParameter,
    );
    return `SELECT array_to_string(summaries[:${limit}], ',') AS summaries,
        CASE WHEN cardinality(ids) > ${limit}
          THEN json_build_array(distances[${limit}], ids[${limit}])
        END AS cursor
      FROM (
        SELECT array_agg(${buildSummarySql(request.criteria, bindParameter)}) AS summaries,
          array_agg(distance) AS distances, array_agg(id) AS ids
        FROM (${standsSql}) stand
      ) page`;
  });
  const { summaries, cursor } = await db.queryRow<{
    summaries: string | null;
    cursor: DistanceCursor | null;
  }>(...statement);
  return { itemsJson: `[${summaries ?? ''}]`, nextCursor: cursor && encodeCursor(cursor) };
}
