import { idSchema } from '@wayside/core';
import type { TaskList } from 'graphile-worker';
import * as v from 'valibot';
import type { Dependencies } from '../dependencies';
import { sendReportAlert } from '../services/reportAlerts';

const reportAlertJobSchema = v.object({ reportId: idSchema, moderatorId: idSchema });

export function createReportTasks(dependencies: Dependencies): TaskList {
  return {
    send_report_alert: (payload) =>
      sendReportAlert(dependencies, v.parse(reportAlertJobSchema, payload)),
  };
}
