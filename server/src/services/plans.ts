import {
  calculateRouteTotals,
  optimizeStopOrder,
  type Page,
  type Plan,
  type PlanReplacement,
  type PlanRoute,
  REQUEST_TIMEOUT_SECONDS,
  type RouteRequest,
} from '@wayside/core';
import { addHours } from 'date-fns/addHours';
import type { Database } from '../db/database';
import { createPage, type PageRequest } from '../db/pagination';
import {
  findPlanRow,
  findRetainedPlanRows,
  findRouteStands,
  lockPlanStands,
  type PlanKey,
  type PlanRow,
  recordPlanEdit,
  replacePlanStops,
  type StoredStop,
} from '../db/plans';
import type { Queryable } from '../db/queryable';
import { ApiError, createNotFoundError } from '../errors';
import type { WriteContext } from './writeContext';

const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;
// effectiveAt includes the request's transit time, so one device's consecutive edits can appear
// reversed. Edits that are this close apply in their order of arrival.
const EDIT_ORDER_TOLERANCE_SECONDS = REQUEST_TIMEOUT_SECONDS;

function buildPlan(userId: string, { date, stops }: PlanRow): Plan {
  const listedStands = stops.flatMap((stop) => stop.stand ?? []);
  const { totalMeters, totalSeconds } = calculateRouteTotals(listedStands);
  return {
    id: `${userId}:${date}`,
    userId,
    date,
    stops: stops.map((stop, order) => ({ ...stop, order })),
    totalMeters,
    totalSeconds,
  };
}

function formatDateAtOffset(time: Date, utcOffsetHours: number): string {
  return addHours(time, utcOffsetHours).toISOString().slice(0, 10);
}

/** A plan is editable while its date is today in some time zone. */
function assertPlanEditable(date: string, effectiveAt: Date): void {
  const minDate = formatDateAtOffset(effectiveAt, MIN_UTC_OFFSET_HOURS);
  const maxDate = formatDateAtOffset(effectiveAt, MAX_UTC_OFFSET_HOURS);
  if (date < minDate || date > maxDate) {
    throw new ApiError(
      date < minDate ? 'plan_read_only' : 'validation_failed',
      `date must be between ${minDate} and ${maxDate}; received ${date}`,
    );
  }
}

/** Sorts `stops` and follows merges. Stops at one surviving stand combine into the first of them. */
async function resolveStops(
  db: Queryable,
  key: PlanKey,
  stops: PlanReplacement['stops'],
): Promise<StoredStop[]> {
  const standIds = stops.map((stop) => stop.standId);
  const survivingIds = await lockPlanStands(db, key, standIds);
  const stopsByStandId = new Map<string, StoredStop>();
  for (const stop of stops.toSorted((first, second) => first.order - second.order)) {
    const standId = survivingIds.get(stop.standId);
    if (!standId) {
      throw createNotFoundError('stand', stop.standId);
    }
    const visited = stopsByStandId.get(standId)?.visited || stop.visited;
    stopsByStandId.set(standId, { standId, visited });
  }
  return [...stopsByStandId.values()];
}

export async function getPlan(database: Database, key: PlanKey): Promise<Plan> {
  return buildPlan(key.userId, await database.runAsUser(key.userId, (db) => findPlanRow(db, key)));
}

export async function listPlans(
  database: Database,
  userId: string,
  page: PageRequest<string>,
): Promise<Page<Plan>> {
  const rows = await database.runAsUser(userId, (db) => findRetainedPlanRows(db, userId, page));
  const pageRows = rows.map((row) => ({ item: buildPlan(userId, row), cursor: row.date }));
  return createPage(pageRows, page.limit);
}

/** Returns the stored plan, which a delayed edit leaves unchanged if a newer edit has arrived. */
export function replacePlan(
  database: Database,
  { userId, effectiveAt }: WriteContext,
  date: string,
  { stops }: PlanReplacement,
): Promise<Plan> {
  assertPlanEditable(date, effectiveAt);
  const key = { userId, date };
  return database.runAsUser(userId, async (db) => {
    const isLatestEdit = await recordPlanEdit(db, key, effectiveAt, EDIT_ORDER_TOLERANCE_SECONDS);
    if (isLatestEdit) {
      await replacePlanStops(db, key, await resolveStops(db, key, stops));
    }
    return buildPlan(userId, await findPlanRow(db, key));
  });
}

export async function calculatePlanRoute(
  database: Database,
  { standIds, optimizeOrder }: RouteRequest,
): Promise<PlanRoute> {
  const listedStands = await findRouteStands(database.guest, standIds);
  const stands = optimizeOrder ? optimizeStopOrder(listedStands) : listedStands;
  return { standIds: stands.map((stand) => stand.id), ...calculateRouteTotals(stands) };
}
