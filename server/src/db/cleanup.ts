import { RECENT_CHECK_IN_DAYS } from '@wayside/core';
import { OLDEST_RETAINED_PLAN_DATE } from './plans';
import type { Queryable } from './queryable';
import { SESSION_IDLE_DAYS } from './sessions';

export const REJECTED_PHOTO_RETENTION_DAYS = 7;
const STALLED_JOB_MINUTES = 5;

// Triggers refresh a stand's latest check-in and enqueue the deletion of a photo's files.
const EXPIRY_STATEMENTS = [
  'DELETE FROM sign_in_codes WHERE expires_at <= now()',
  `DELETE FROM sessions WHERE last_used_at <= now() - interval '${SESSION_IDLE_DAYS} days'`,
  'DELETE FROM rate_limits WHERE expire <= extract(epoch FROM now()) * 1000',
  `DELETE FROM plan_edits WHERE date < ${OLDEST_RETAINED_PLAN_DATE}`,
  `DELETE FROM plan_stops WHERE date < ${OLDEST_RETAINED_PLAN_DATE}`,
  `DELETE FROM photos WHERE status = 'rejected'
     AND rejected_at <= now() - interval '${REJECTED_PHOTO_RETENTION_DAYS} days'`,
  `DELETE FROM photos USING claims WHERE claims.id = photos.claim_id AND claims.status <> 'pending'`,
  `DELETE FROM check_ins WHERE effective_at <= now() - interval '${RECENT_CHECK_IN_DAYS} days'`,
  // complete_jobs skips a job that is locked, and so one that is running its last attempt.
  `SELECT FROM graphile_worker.complete_jobs(
     ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts)
   )`,
];

/** Pass a pool as `db`, so that each statement releases its locks before the next starts. */
export async function deleteExpiredRows(db: Queryable): Promise<void> {
  for (const statement of EXPIRY_STATEMENTS) {
    await db.executeStatement(statement);
  }
}

/** graphile-worker itself keeps the jobs of a killed worker locked for 4 hours. */
export async function unlockStalledJobs(db: Queryable): Promise<void> {
  await db.executeStatement(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs GROUP BY locked_by
       HAVING max(locked_at) < now() - interval '${STALLED_JOB_MINUTES} minutes'
     ))`,
  );
}

export async function findPhotoStoragePaths(db: Queryable): Promise<Set<string>> {
  const rows = await db.queryRows<{ path: string }>('SELECT storage_path AS path FROM photos');
  return new Set(rows.map((row) => row.path));
}
