import type { TaskList } from 'graphile-worker';
import * as v from 'valibot';
import { deleteExpiredRows, unlockStalledJobs } from '../db/cleanup';
import type { Dependencies } from '../dependencies';
import { deleteOrphanedFiles, deletePhotoFiles } from '../services/fileCleanup';

const photoFilesSchema = v.object({ storagePath: v.string() });

export function createCleanupTasks(dependencies: Dependencies): TaskList {
  return {
    delete_photo_files: (payload) =>
      deletePhotoFiles(dependencies.mediaStorage, v.parse(photoFilesSchema, payload).storagePath),
    delete_expired_data: () => deleteExpiredRows(dependencies.database.privileged),
    delete_orphaned_files: () => deleteOrphanedFiles(dependencies),
    unlock_stalled_jobs: () => unlockStalledJobs(dependencies.database.privileged),
  };
}
