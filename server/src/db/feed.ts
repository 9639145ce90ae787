import type { FeedItem, Page, StandUpdate } from '@wayside/core';
import { createPage, MAX_CURSOR, type PageRequest } from './pagination';
import { STAND_UPDATE_JSON } from './projections';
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

// With many follows, the scan usually fills the page. The lookups run only when it does not.
const FEED_PAGE_SQL = `
  WITH scanned AS (${buildPageSql(SCANNED_KEYS)}), page AS (
    SELECT * FROM scanned WHERE (SELECT count(*) FROM scanned) = $1
    UNION ALL
    SELECT * FROM (${buildPageSql(LOOKED_UP_KEYS)}) looked_up WHERE (SELECT count(*) FROM scanned) < $1
  )
  SELECT ${STAND_UPDATE_JSON} AS update, page.stand_name AS "standName",
    format_timestamp(page.published_at) AS "publishedAt"
  FROM page JOIN stand_updates stand_update ON stand_update.id = page.id
  ORDER BY page.published_at DESC, page.id DESC`;

interface FeedRow extends Pick<FeedItem, 'standName' | 'publishedAt'> {
  update: StandUpdate;
}

/** Returns the public updates of the stands that the current user follows, newest first. */
export async function findFeedPage(
  db: Queryable,
  { limit, cursor = MAX_CURSOR }: PageRequest,
): Promise<Page<FeedItem>> {
  const rows = await db.queryRows<FeedRow>(FEED_PAGE_SQL, [limit + 1, ...cursor]);
  const pageRows = rows.map(({ update, standName, publishedAt }) => ({
    item: Object.assign(update, { standName, publishedAt }),
    cursor: [publishedAt, update.id],
  }));
  return createPage(pageRows, limit);
}
