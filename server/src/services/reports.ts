import type { ContentReport, NewReport } from '@wayside/core';
import type { Database } from '../db/database';
import type { Queryable } from '../db/queryable';
import { enqueueReportAlerts } from '../db/reportAlerts';
import { findReport, insertReport } from '../db/reports';
import { ApiError, createNotFoundError } from '../errors';
import { createResourceOnce, type CreationResult } from './creations';
import { applyAutomaticHiding, isReportable, lockReportTarget } from './moderation/reportTargets';
import { lockApprovedStand } from './standAccess';

/** Returns the surviving id of the other stand of a `duplicate` report; null for other reasons. */
async function lockOtherStand(db: Queryable, report: NewReport): Promise<string | null> {
  const { reason, targetId, duplicateOfId } = report;
  if (reason !== 'duplicate' || !duplicateOfId) {
    return null;
  }
  if (duplicateOfId === targetId) {
    throw new ApiError(
      'validation_failed',
      `duplicateOfId must differ from targetId; received ${duplicateOfId}`,
    );
  }
  return (await lockApprovedStand(db, duplicateOfId)).id;
}

async function createReport(
  db: Queryable,
  reporterId: string,
  report: NewReport & { id: string },
): Promise<void> {
  const duplicateOfId = await lockOtherStand(db, report);
  const target = await lockReportTarget(db, report);
  if (!(await isReportable(db, target))) {
    throw createNotFoundError(report.targetType, report.targetId);
  }
  const isAlreadyMerged = duplicateOfId === target.id;
  const isInserted = await insertReport(db, {
    ...report,
    reporterId,
    targetId: target.id,
    standId: target.standId,
    duplicateOfId,
    note: report.note ?? null,
    status: isAlreadyMerged ? 'resolved' : 'open',
  });
  if (!isInserted) {
    throw new ApiError(
      'already_reported',
      `the user has an open report on ${target.type} ${target.id}`,
    );
  }
  await applyAutomaticHiding(db, target);
  await enqueueReportAlerts(db, report.id);
}

/** Uses the privileged role, so that a report and the hiding that it causes commit together. */
export function submitReport(
  database: Database,
  userId: string,
  report: NewReport,
): Promise<CreationResult<ContentReport>> {
  return database.runPrivileged((db) =>
    createResourceOnce(db, {
      resourceType: 'report',
      id: report.id,
      userId,
      findResource: (id) => findReport(db, id),
      insertResource: (id) => createReport(db, userId, { ...report, id }),
    }),
  );
}
