import { CONTENT_TYPES, idSchema } from '@wayside/core';
import type { TaskList } from 'graphile-worker';
import * as v from 'valibot';
import type { Dependencies } from '../dependencies';
import {
  checkContent,
  holdAfterFailedCheck,
  recoverStalledChecks,
} from '../services/contentChecks';

const checkSubjectSchema = v.object({ contentType: v.picklist(CONTENT_TYPES), id: idSchema });

export function createCheckTasks(dependencies: Dependencies): TaskList {
  return {
    async check_content(payload, { job }) {
      const subject = v.parse(checkSubjectSchema, payload);
      try {
        await checkContent(dependencies, subject);
      } catch (error) {
        if (job.attempts < job.max_attempts) {
          throw error;
        }
        dependencies.logger.error({ err: error, ...subject }, 'last check attempt failed');
        await holdAfterFailedCheck(dependencies, subject);
      }
    },

    recover_stalled_checks: () => recoverStalledChecks(dependencies),
  };
}
