import type { FeedItem, Page, StandUpdate } from '@wayside/core';
import { createPage, type PageRequest, type TimestampCursor } from './pagination';
import { STAND_UPDATE_JSON } from './projections';
import type { Queryable } from './queryable';

const FIRST_PAGE_CURSOR: TimestampCursor = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

// A page of $1 rows comes from the $1 stands whose newest updates are the most recent, and has no
// row older than the last of those updates. The query therefore reads one index entry for each
// follow, a few more for those stands, and content only for the rows of the page.
const FEED_PAGE_SQL = `
  WITH newest_by_stand AS (
    SELECT follow.stand_id, newest.published_at, newest.id
    FROM follows follow CROSS JOIN LATERAL (
      SELECT published_at, id FROM feed_keys
      WHERE stand_id = follow.stand_id AND (published_at, id) < ($2, $3)
      ORDER BY published_at DESC, id DESC LIMIT 1
    ) newest
    ORDER BY newest.published_at DESC, newest.id DESC
  ), recent_stands AS (
    SELECT stand.id, stand.name, newest.published_at
    FROM newest_by_stand newest JOIN approved_stands stand ON stand.id = newest.stand_id
    ORDER BY newest.published_at DESC, newest.id DESC LIMIT $1
  ), page AS (
    SELECT candidate.id, candidate.published_at, stand.name AS stand_name
    FROM recent_stands stand CROSS JOIN LATERAL (
      SELECT published_at, id FROM feed_keys
      WHERE stand_id = stand.id AND (published_at, id) < ($2, $3) AND published_at >= coalesce(
        (SELECT min(published_at) FROM recent_stands HAVING count(*) = $1), '-infinity'
      )
      ORDER BY published_at DESC, id DESC LIMIT $1
    ) candidate
    ORDER BY candidate.published_at DESC, candidate.id DESC LIMIT $1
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
  { limit, cursor = FIRST_PAGE_CURSOR }: PageRequest,
): Promise<Page<FeedItem>> {
  const rows = await db.queryRows<FeedRow>(FEED_PAGE_SQL, [limit + 1, ...cursor]);
  const pageRows = rows.map(({ update, standName, publishedAt }) => ({
    item: Object.assign(update, { standName, publishedAt }),
    cursor: [publishedAt, update.id],
  }));
  return createPage(pageRows, limit);
}
