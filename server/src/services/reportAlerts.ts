import type { ContentType } from '@wayside/core';
import { findReportAlert, type ReportAlertJob } from '../db/reportAlerts';
import type { Dependencies } from '../dependencies';

const TARGET_LABELS: Record<ContentType, string> = {
  stand: 'A stand',
  photo: 'A photo',
  update: 'An update',
};

/** The message omits the report's note, which can identify the reporter. */
export async function sendReportAlert(
  { database, mailer }: Dependencies,
  job: ReportAlertJob,
): Promise<void> {
  const alert = await findReportAlert(database.privileged, job);
  if (alert === null) {
    return;
  }
  const summary = `${TARGET_LABELS[alert.targetType]} on Wayside was reported as ${alert.reason}`;
  await mailer.sendMail({
    to: alert.email,
    subject: summary,
    text: [
      `${summary}.`,
      `Stand: ${alert.standName}`,
      'To review it, open the moderator queue from your profile in the Wayside app.',
    ].join('\n\n'),
  });
}
