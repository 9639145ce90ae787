import {
  createSerializedPage,
  MAX_CURSOR,
  type PageRequest,
  type PageRow,
  type SerializedPage,
} from './pagination';
import { buildExtendedJsonText, STAND_UPDATE_JSON } from './projections';
import type { Queryable } from './queryable';

// Scanning this many index entries costs about as much as one index lookup.
const SCANNED_UPDATES_PER_FOLLOW = 10;

const KEYS_AFTER_CURSOR = 'SELECT * FROM feed_keys WHERE (published_at, id) < ($2, $3)';
const NEWEST_FIRST = 'ORDER BY published_at DESC, id DESC';

// Filters everyone's newest updates. IS TRUE makes the planner hash the follows instead of joining.
const SCANNED_KEYS = `
  SELECT * FROM (
    ${KEYS_AFTER_CURSOR} ${NEWEST_FIRST}
    LIMIT (SELECT count(*) * ${SCANNED_UPDATES_PER_FOLLOW} FROM follows)
  ) key
  WHERE (stand_id IN (SELECT stand_id FROM follows)) IS TRUE`;

// Reads the newest updates of each followed stand.
const LOOKED_UP_KEYS = `
  SELECT key.* FROM follows,
    LATERAL (${KEYS_AFTER_CURSOR} AND stand_id = follows.stand_id ${NEWEST_FIRST} LIMIT $1) key
  ${NEWEST_FIRST}`;

function buildPageSql(keysSql: string): string {
  return `SELECT key.*, stand.name AS stand_name
    FROM (${keysSql}) key JOIN approved_stands stand ON stand.id = key.stand_id
    ${NEWEST_FIRST} LIMIT $1`;
}

const FEED_ITEM_FIELDS = `
  'standName', page.stand_name,
  'publishedAt', format_timestamp(page.published_at)`;

// With many follows, the scan usually fills the page. The lookups run only when it does not.
const FEED_PAGE_SQL = `
  WITH scanned AS (${buildPageSql(SCANNED_KEYS)}), page AS (
    SELECT * FROM scanned WHERE (SELECT count(*) FROM scanned) = $1
    UNION ALL
    SELECT * FROM (${buildPageSql(LOOKED_UP_KEYS)}) looked_up WHERE (SELECT count(*) FROM scanned) < $1
  )
  SELECT ${buildExtendedJsonText(STAND_UPDATE_JSON, FEED_ITEM_FIELDS)} AS item,
    json_build_array(format_timestamp(page.published_at), page.id) AS cursor
  FROM page JOIN stand_updates stand_update ON stand_update.id = page.id
  ORDER BY page.published_at DESC, page.id DESC`;

/** Lists `FeedItem`: the public updates of the stands that the current user follows, newest first. */
export async function findFeedPage(
  db: Queryable,
  { limit, cursor = MAX_CURSOR }: PageRequest,
): Promise<SerializedPage> {
  const rows = await db.queryRows<PageRow<string>>(FEED_PAGE_SQL, [limit + 1, ...cursor]);
  return createSerializedPage(rows, limit);
}
