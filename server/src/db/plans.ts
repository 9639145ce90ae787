import { type Coordinates, PLAN_RETENTION_DAYS, type PlanStop } from '@wayside/core';
import type { PageRequest } from './pagination';
import type { Queryable } from './queryable';

export interface PlanKey {
  userId: string;
  date: string;
}

export type StoredStop = Pick<PlanStop, 'standId' | 'visited'>;

/** Counted in UTC-12, the last time zone in which a date ends. */
export const OLDEST_RETAINED_PLAN_DATE = `(now() - interval '12 hours')::date - ${PLAN_RETENTION_DAYS}`;

/** Aggregates `plan_stops stop` into `PlanStop[]` without `order`, which is the array index. */
const STOPS_JSON = `json_agg(json_build_object(
  'standId', stop.stand_id,
  'visited', stop.visited,
  'stand', (
    SELECT summary::jsonb || jsonb_build_object('payment', payment)
    FROM approved_stands WHERE id = stop.stand_id
  )
) ORDER BY stop.stop_order, stop.stand_id)`;

export interface PlanRow {
  date: string;
  stops: Omit<PlanStop, 'order'>[];
}

/** A date without a plan gives a row without stops. */
export function findPlanRow(db: Queryable, { userId, date }: PlanKey): Promise<PlanRow> {
  return db.queryRow<PlanRow>(
    `SELECT $2::date AS date, coalesce(${STOPS_JSON}, '[]') AS stops
     FROM plan_stops stop WHERE user_id = $1 AND date = $2`,
    [userId, date],
  );
}

/** Returns up to `limit + 1` plans, newest first. The cursor is a date. */
export function findRetainedPlanRows(
  db: Queryable,
  userId: string,
  { limit, cursor = 'infinity' }: PageRequest<string>,
): Promise<PlanRow[]> {
  return db.queryRows<PlanRow>(
    `SELECT date, ${STOPS_JSON} AS stops FROM plan_stops stop
     WHERE user_id = $1 AND date < $2 AND date >= ${OLDEST_RETAINED_PLAN_DATE}
     GROUP BY date ORDER BY date DESC LIMIT $3`,
    [userId, cursor, limit + 1],
  );
}

/**
 * Records the edit and locks the plan until the transaction ends. Returns false when the stored
 * edit is more than `toleranceSeconds` newer than `effectiveAt`.
 */
export async function recordPlanEdit(
  db: Queryable,
  { userId, date }: PlanKey,
  effectiveAt: Date,
  toleranceSeconds: number,
): Promise<boolean> {
  const rowCount = await db.executeStatement(
    `INSERT INTO plan_edits (user_id, date, effective_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, date) DO UPDATE
       SET effective_at = greatest(plan_edits.effective_at, excluded.effective_at)
       WHERE plan_edits.effective_at <= excluded.effective_at + make_interval(secs => $4)`,
    [userId, date, effectiveAt, toleranceSeconds],
  );
  return rowCount === 1;
}

/**
 * Prevents a merge of `standIds` and of the plan's current stands until the transaction ends. Maps
 * each id to its surviving stand's id, or to null when the stand does not exist.
 */
export async function lockPlanStands(
  db: Queryable,
  { userId, date }: PlanKey,
  standIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await db.queryRows<{ id: string; survivingId: string | null }>(
    `SELECT id, lock_surviving_stand(id) AS "survivingId" FROM (
       SELECT unnest($3::uuid[]) AS id
       UNION SELECT stand_id FROM plan_stops WHERE user_id = $1 AND date = $2
     ) stand`,
    [userId, date, standIds],
  );
  return new Map(rows.map((row) => [row.id, row.survivingId]));
}

export async function replacePlanStops(
  db: Queryable,
  { userId, date }: PlanKey,
  stops: StoredStop[],
): Promise<void> {
  await db.executeStatement('DELETE FROM plan_stops WHERE user_id = $1 AND date = $2', [
    userId,
    date,
  ]);
  await db.executeStatement(
    `INSERT INTO plan_stops (user_id, date, stand_id, visited, stop_order)
     SELECT $1, $2, stand_id, visited, ordinality - 1
     FROM unnest($3::uuid[], $4::boolean[]) WITH ORDINALITY AS stop (stand_id, visited)`,
    [userId, date, stops.map((stop) => stop.standId), stops.map((stop) => stop.visited)],
  );
}

/** Follows merges, keeps the order of `standIds`, and omits repeated and unlisted stands. */
export function findRouteStands(
  db: Queryable,
  standIds: string[],
): Promise<(Coordinates & { id: string })[]> {
  return db.queryRows(
    `SELECT stand.id, stand.lat, stand.lng
     FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id)
     JOIN approved_stands stand ON stand.id = get_surviving_stand_id(requested.id)
     GROUP BY stand.id, stand.lat, stand.lng ORDER BY min(requested.ordinality)`,
    [standIds],
  );
}
