import type { ContentReport, Page, ReportStatus } from '@wayside/core';
import type { ContentKey } from './moderation/content';
import { createPage, type PageRequest, type PageRow } from './pagination';
import type { Queryable } from './queryable';

export type ClosedReportStatus = Exclude<ReportStatus, 'open'>;

export interface OpenReportCounts {
  totalCount: number;
  /** Reports with the reason `private` or `unsafe`. */
  urgentCount: number;
}

type ReportRow = Omit<ContentReport, 'standName' | 'createdAt'> & { reporterId: string };

/** The `json_build_object` arguments of `ContentReport`, from `reports report` and `stands stand`. */
export const REPORT_FIELDS = `
  'id', report.id,
  'targetType', report.target_type,
  'targetId', report.target_id,
  'standId', report.stand_id,
  'standName', stand.name,
  'reason', report.reason,
  'duplicateOfId', report.duplicate_of_id,
  'note', report.note,
  'status', report.status,
  'createdAt', format_timestamp(report.created_at)`;

// A reporter sees the name of a stand only while the stand is public.
const REPORTS_WITH_PUBLIC_STANDS = `reports report
  LEFT JOIN approved_stands stand ON stand.id = get_surviving_stand_id(report.stand_id)`;

export async function findReport(db: Queryable, reportId: string): Promise<ContentReport | null> {
  const row = await db.queryOptionalRow<{ item: ContentReport }>(
    `SELECT json_build_object(${REPORT_FIELDS}) AS item FROM ${REPORTS_WITH_PUBLIC_STANDS}
     WHERE report.id = $1`,
    [reportId],
  );
  return row?.item ?? null;
}

/** Returns the user's reports, newest first. */
export async function listUserReports(
  db: Queryable,
  userId: string,
  { limit, cursor }: PageRequest,
): Promise<Page<ContentReport>> {
  const rows = await db.queryRows<PageRow<ContentReport>>(
    `SELECT json_build_object(${REPORT_FIELDS}) AS item,
       json_build_array(format_timestamp(report.created_at), report.id) AS cursor
     FROM ${REPORTS_WITH_PUBLIC_STANDS}
     WHERE report.reporter_id = $1
       AND ($2::timestamptz IS NULL OR (report.created_at, report.id) < ($2, $3::uuid))
     ORDER BY report.created_at DESC, report.id DESC LIMIT $4`,
    [userId, cursor?.[0], cursor?.[1], limit + 1],
  );
  return createPage(rows, limit);
}

/** Returns false when the reporter already has an open report on the target. */
export async function insertReport(db: Queryable, report: ReportRow): Promise<boolean> {
  const rowCount = await db.executeStatement(
    `INSERT INTO reports
       (id, reporter_id, target_type, target_id, stand_id, reason, duplicate_of_id, note, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (target_id, target_type, reporter_id) WHERE status = 'open' DO NOTHING`,
    [
      report.id,
      report.reporterId,
      report.targetType,
      report.targetId,
      report.standId,
      report.reason,
      report.duplicateOfId,
      report.note,
      report.status,
    ],
  );
  return rowCount === 1;
}

/** `totalCount` omits deleted accounts, or one person could report, sign up again and repeat. */
export function countOpenReports(db: Queryable, target: ContentKey): Promise<OpenReportCounts> {
  return db.queryRow<OpenReportCounts>(
    `SELECT count(reporter_id) AS "totalCount", count(*) FILTER (WHERE priority = 0) AS "urgentCount"
     FROM reports WHERE target_id = $1 AND target_type = $2 AND status = 'open'`,
    [target.id, target.type],
  );
}

/** Stores a moderator's decision on the report. Returns false when the report is not open. */
export async function closeOpenReport(
  db: Queryable,
  reportId: string,
  status: ClosedReportStatus,
): Promise<boolean> {
  const rowCount = await db.executeStatement(
    `UPDATE reports SET status = $2, decided_at = now() WHERE id = $1 AND status = 'open'`,
    [reportId, status],
  );
  return rowCount === 1;
}

/** `decided_at` stays null, so the notes of these reports do not become correction notes. */
export async function closeReportsOnTarget(
  db: Queryable,
  target: ContentKey,
  status: ClosedReportStatus,
): Promise<void> {
  await db.executeStatement(
    `UPDATE reports SET status = $3 WHERE target_id = $1 AND target_type = $2 AND status = 'open'`,
    [target.id, target.type, status],
  );
}
