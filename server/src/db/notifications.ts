import type { Queryable } from './queryable';

// graphile-worker runs lower values first. Automatic checks have the default, 0.
const DELIVERY_PRIORITY = 10;
// With graphile-worker's exponential backoff, the last attempt is about 3.5 hours after the first.
const MAX_DELIVERY_ATTEMPTS = 10;

export interface Delivery {
  updateId: string;
  userId: string;
}

interface NotificationContent {
  standId: string;
  standName: string;
  text: string;
  writtenAt: string;
}

/** Enqueues one `deliver_notification` job for each recipient, at most once per update. */
export async function enqueueDeliveries(db: Queryable, updateId: string): Promise<void> {
  await db.executeStatement(
    `WITH marked_update AS (
       UPDATE stand_updates SET notifications_enqueued_at = now()
       WHERE id = $1 AND notifications_enqueued_at IS NULL RETURNING id
     ), deliveries AS (
       SELECT array_agg(json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
         'identifier', 'deliver_notification',
         'payload', json_build_object('updateId', update_id, 'userId', user_id),
         'priority', ${DELIVERY_PRIORITY},
         'max_attempts', ${MAX_DELIVERY_ATTEMPTS}
       ))) AS job_specs
       FROM update_recipients JOIN marked_update ON marked_update.id = update_id
       HAVING count(*) > 0
     )
     SELECT count(*) FROM deliveries, graphile_worker.add_jobs(job_specs)`,
    [updateId],
  );
}

/** Null when the user is no longer a recipient of the update. */
export function findNotificationContent(
  db: Queryable,
  { updateId, userId }: Delivery,
): Promise<NotificationContent | null> {
  return db.queryOptionalRow<NotificationContent>(
    `SELECT stand_id AS "standId", stand_name AS "standName", text, effective_at AS "writtenAt"
     FROM update_recipients WHERE update_id = $1 AND user_id = $2`,
    [updateId, userId],
  );
}

export async function findUserEmail(db: Queryable, userId: string): Promise<string | null> {
  const user = await db.queryOptionalRow<{ email: string }>(
    'SELECT email FROM users WHERE id = $1',
    [userId],
  );
  return user?.email ?? null;
}
