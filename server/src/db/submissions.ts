import type { Page, StandDetail, Submission } from '@wayside/core';
import { createPage, type PageRequest } from './pagination';
import type { Queryable } from './queryable';

/** What a submitter may know about their stand in every status. */
export type SubmittedStand = Pick<StandDetail, 'id' | 'status'>;

/** Null unless the current user submitted the stand. */
export function findSubmittedStand(db: Queryable, standId: string): Promise<SubmittedStand | null> {
  return db.queryOptionalRow<SubmittedStand>(
    'SELECT id, status FROM submitted_stands WHERE id = $1',
    [standId],
  );
}

/** Lists the current user's stands, photos and claims, newest first. */
export async function listSubmissions(
  db: Queryable,
  { limit, cursor }: PageRequest,
): Promise<Page<Submission>> {
  const submissions = await db.queryRows<Submission>(
    `WITH submission (type, id, stand_id, status, held_at, check_reason, created_at) AS (
       SELECT 'stand', id, coalesce(submitted.merged_into, id), submitted.status,
         stands.held_at, stands.check_reason, submitted.created_at
       FROM submitted_stands submitted
       LEFT JOIN (SELECT * FROM stands WHERE status IN ('pending', 'rejected')) stands USING (id)
       UNION ALL
       SELECT 'photo', id, stand_id, status, held_at, check_reason, created_at
       FROM photos WHERE uploader_id = get_current_user_id()
       UNION ALL
       SELECT 'claim', id, stand_id, status, NULL, check_reason, created_at
       FROM claims WHERE user_id = get_current_user_id()
     )
     SELECT
       page.type AS "submissionType",
       page.id,
       page.stand_id AS "standId",
       stand.name AS "standName",
       page.status,
       page.held_at AS "heldAt",
       page.check_reason AS "checkReason",
       CASE WHEN page.type = 'photo' THEN '/photos/' || page.id || '/thumbnail' END AS "thumbnailUrl",
       CASE WHEN page.type = 'stand' AND page.status = 'pending' THEN stand.summary END AS "pendingStand",
       page.created_at AS "createdAt"
     FROM (
       SELECT * FROM submission
       WHERE $2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid)
       ORDER BY created_at DESC, id DESC LIMIT $1
     ) page
     LEFT JOIN stands stand ON stand.id = page.stand_id AND stand.status <> 'hidden'
     ORDER BY page.created_at DESC, page.id DESC`,
    [limit + 1, cursor?.[0], cursor?.[1]],
  );
  const rows = submissions.map((item) => ({ item, cursor: [item.createdAt, item.id] }));
  return createPage(rows, limit);
}
