import type { ContentType } from '@wayside/core';
import type { Queryable } from './queryable';

const MAX_ALERT_ATTEMPTS = 10;
const IS_ACTIVE_MODERATOR = `users.role = 'moderator' AND users.suspended_at IS NULL`;

export interface ReportAlertJob {
  reportId: string;
  moderatorId: string;
}

export interface ReportAlert {
  email: string;
  reason: 'private' | 'unsafe';
  targetType: ContentType;
  standName: string;
}

/** Enqueues one job per moderator when the report's reason is `private` or `unsafe`. */
export async function enqueueReportAlerts(db: Queryable, reportId: string): Promise<void> {
  await db.executeStatement(
    `SELECT graphile_worker.add_job(
       'send_report_alert',
       json_build_object('reportId', reports.id, 'moderatorId', users.id),
       max_attempts => ${MAX_ALERT_ATTEMPTS}
     )
     FROM reports, users WHERE reports.id = $1 AND reports.priority = 0 AND ${IS_ACTIVE_MODERATOR}`,
    [reportId],
  );
}

/** Null when the report is closed or the recipient is no longer an active moderator. */
export function findReportAlert(db: Queryable, job: ReportAlertJob): Promise<ReportAlert | null> {
  return db.queryOptionalRow<ReportAlert>(
    `SELECT users.email, reports.reason, reports.target_type AS "targetType",
       stands.name AS "standName"
     FROM reports JOIN stands ON stands.id = reports.stand_id, users
     WHERE reports.id = $1 AND reports.status = 'open' AND users.id = $2 AND ${IS_ACTIVE_MODERATOR}`,
    [job.reportId, job.moderatorId],
  );
}
