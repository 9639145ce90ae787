import { type Bounds, splitAtAntimeridian, type StandCluster } from '@wayside/core';
import { type CellRun, chooseClusterSize, getCellBounds, partitionArea } from './clusterGrid';
import type { Queryable } from './queryable';
import { type BindParameter, buildStatement } from './sqlParameters';
import { buildFilterCondition, formatBox, type StandCriteria } from './standFilters';

// A cluster sums parts. A part is a stand or a counted cell, and (lng, lat) is a point in it.
const STAND_PART_COLUMNS = `stand.location[0] AS lng, stand.location[1] AS lat, 1 AS stand_count,
  stand.location[0] * 1e6 AS lng_sum, stand.location[1] * 1e6 AS lat_sum`;
const CELL_PART_COLUMNS = `column_index * cell_size AS lng, row_index * cell_size AS lat,
  stand_count, lng_sum, lat_sum`;
const CLUSTER_INDEX_COLUMNS = 'location, search_vector, open_minutes, daily_open_span, season_days';

type GridAxis = 'column_index' | 'row_index';

interface ClusterRow extends Omit<StandCluster, 'bbox'> {
  columnIndex: number;
  rowIndex: number;
}

/** Reads `cell_counts` for the inside of `area`, and stands only along its border. */
function buildCountedPartsSql(
  area: Bounds,
  criteria: StandCriteria,
  clusterSize: number,
  bindParameter: BindParameter,
): string {
  const { columnRuns, rowRuns, borderStrips } = partitionArea(area, clusterSize);
  const category = bindParameter(criteria.categories[0] ?? 'all');

  // OFFSET 0 keeps each lateral subquery as one index lookup for each outer row.
  const buildRunsSql = (runs: CellRun[], fixedAxis: GridAxis, runAxis: GridAxis): string => `
    SELECT part.*
    FROM json_to_recordset(${bindParameter(JSON.stringify(runs))})
      AS run(size float8, index integer, start integer, "end" integer),
    LATERAL (
      SELECT ${CELL_PART_COLUMNS} FROM cell_counts
      WHERE cell_size = run.size AND ${fixedAxis} = run.index AND category = ${category}
        AND ${runAxis} >= run.start AND ${runAxis} < run.end
      OFFSET 0
    ) part`;

  // strip[0] is the north-east corner.
  const borderSql = `
    SELECT part.*
    FROM unnest(${bindParameter(borderStrips.map(formatBox))}::text[]::box[]) strip,
    LATERAL (
      SELECT ${STAND_PART_COLUMNS} FROM searchable_stands stand
      WHERE stand.location <@ strip AND stand.location <@ ${bindParameter(formatBox(area))}::box
        AND stand.location[0] < (strip[0])[0] AND stand.location[1] < (strip[0])[1]
        AND ${buildFilterCondition(criteria, bindParameter)}
      OFFSET 0
    ) part`;

  return [
    buildRunsSql(columnRuns, 'column_index', 'row_index'),
    buildRunsSql(rowRuns, 'row_index', 'column_index'),
    borderSql,
  ].join(' UNION ALL ');
}

function buildStandPartsSql(
  area: Bounds,
  criteria: StandCriteria,
  bindParameter: BindParameter,
): string {
  const standsInArea = `FROM searchable_stands WHERE location <@ ${bindParameter(formatBox(area))}::box`;
  // Search words can be rare, so the index should apply them. Many stands pass the other filters,
  // and OFFSET 0 keeps those outside an index-only scan of stands_cluster_index.
  const standsSql = criteria.searchQuery
    ? `SELECT * ${standsInArea}`
    : `SELECT ${CLUSTER_INDEX_COLUMNS} ${standsInArea} OFFSET 0`;
  return `SELECT ${STAND_PART_COLUMNS} FROM (${standsSql}) stand
    WHERE ${buildFilterCondition(criteria, bindParameter)}`;
}

function hasCellCounts({ categories, hours, searchQuery }: StandCriteria): boolean {
  return categories.length <= 1 && hours === 'any' && !searchQuery;
}

/** Groups the matching stands by grid cell. A cluster is at the mean position of its stands. */
export async function findStandClusters(
  db: Queryable,
  criteria: StandCriteria,
): Promise<StandCluster[]> {
  const areas = splitAtAntimeridian(criteria.bounds);
  const clusterSize = chooseClusterSize(areas);
  const statement = buildStatement((bindParameter) => {
    const size = `${bindParameter(clusterSize)}::float8`;
    const partQueries = areas.map((area) =>
      hasCellCounts(criteria)
        ? buildCountedPartsSql(area, criteria, clusterSize, bindParameter)
        : buildStandPartsSql(area, criteria, bindParameter),
    );
    return `SELECT floor(lng / ${size})::integer AS "columnIndex",
        floor(lat / ${size})::integer AS "rowIndex",
        sum(stand_count) AS "standCount",
        round(sum(lat_sum) / sum(stand_count)) / 1e6 AS lat,
        round(sum(lng_sum) / sum(stand_count)) / 1e6 AS lng
      FROM (${partQueries.join(' UNION ALL ')}) part
      GROUP BY "columnIndex", "rowIndex" HAVING sum(stand_count) > 0`;
  });
  const rows = await db.queryRows<ClusterRow>(...statement);
  return rows.map(({ lat, lng, standCount, columnIndex, rowIndex }) => ({
    lat,
    lng,
    standCount,
    bbox: getCellBounds(columnIndex, rowIndex, clusterSize),
  }));
}
