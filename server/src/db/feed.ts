import type { FeedItem, Page } from '@wayside/core';
import { createPage, type PageRequest, type PageRow, type TimestampCursor } from './pagination';
import { STAND_UPDATE_JSON } from './projections';
import type { Queryable } from './queryable';

const FIRST_PAGE_CURSOR: TimestampCursor = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

// A page of $1 rows draws on at most $1 stands: those whose newest update is the most recent. The
// query reads one index entry for each follow, further entries only for those stands, and content
// only for the rows of the page.
const FEED_PAGE_SQL = `
  WITH recent_stands AS (
    SELECT stand.id, stand.name
    FROM follows follow
    JOIN approved_stands stand ON stand.id = follow.stand_id
    CROSS JOIN LATERAL (
      SELECT published_at, id FROM feed_keys
      WHERE stand_id = follow.stand_id AND (published_at, id) < ($2, $3)
      ORDER BY published_at DESC, id DESC LIMIT 1
    ) newest
    ORDER BY newest.published_at DESC, newest.id DESC LIMIT $1
  ), page AS (
    SELECT candidate.id, candidate.published_at, stand.name AS stand_name
    FROM recent_stands stand
    CROSS JOIN LATERAL (
      SELECT published_at, id FROM feed_keys
      WHERE stand_id = stand.id AND (published_at, id) < ($2, $3)
      ORDER BY published_at DESC, id DESC LIMIT $1
    ) candidate
    ORDER BY candidate.published_at DESC, candidate.id DESC LIMIT $1
  )
  SELECT
    ${STAND_UPDATE_JSON}::jsonb || jsonb_build_object(
      'standName', page.stand_name, 'publishedAt', format_timestamp(page.published_at)
    ) AS item,
    json_build_array(format_timestamp(page.published_at), page.id) AS cursor
  FROM page JOIN stand_updates stand_update ON stand_update.id = page.id
  ORDER BY page.published_at DESC, page.id DESC`;

/** Returns the public updates of the stands that the current user follows, newest first. */
export async function findFeedPage(
  db: Queryable,
  { limit, cursor = FIRST_PAGE_CURSOR }: PageRequest,
): Promise<Page<FeedItem>> {
  const rows = await db.queryRows<PageRow<FeedItem>>(FEED_PAGE_SQL, [limit + 1, ...cursor]);
  return createPage(rows, limit);
}
