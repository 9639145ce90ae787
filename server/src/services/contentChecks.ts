import { getPhotoKey } from '../adapters/mediaStorage';
import { combineCheckResults } from '../checks/checkResult';
import { checkText } from '../checks/text';
import {
  type CheckSubject,
  enqueueUncheckedContent,
  findUncheckedPhoto,
  findUncheckedUpdate,
  holdUncheckedContent,
  saveCheckResult,
} from '../db/contentChecks';
import { lockSurvivingStand } from '../db/locks';
import type { Dependencies } from '../dependencies';
import { checkStand, GENERIC_HOLD_REASON } from './standCheck';

const REENQUEUE_AFTER_MINUTES = 1;
const HOLD_AFTER_MINUTES = 15;

async function checkPhoto(
  { database, mediaStorage, photoProcessor }: Dependencies,
  id: string,
): Promise<void> {
  const photo = await findUncheckedPhoto(database.privileged, id);
  if (photo === null) {
    return;
  }
  const key = getPhotoKey(photo.storagePath, 'image');
  const image = await mediaStorage.readFile(key);
  if (image === null) {
    throw new Error(`file ${key} of photo ${id} does not exist`);
  }
  const result = combineCheckResults([
    checkText([photo.caption]),
    await photoProcessor.checkPhotoSafety(image),
  ]);
  // An approved proof photo stays private, and the moderator who decides its claim reviews it.
  const isUncertainProof = photo.isProof && result.verdict === 'hold';
  await saveCheckResult(
    database.privileged,
    { contentType: 'photo', id },
    isUncertainProof ? { verdict: 'approve' } : result,
  );
}

function checkUpdate({ database }: Dependencies, id: string): Promise<void> {
  return database.runPrivileged(async (db) => {
    const update = await findUncheckedUpdate(db, id);
    if (update === null) {
      return;
    }
    // An approval also writes the stand. Locking it first, as a merge does, prevents a deadlock.
    await lockSurvivingStand(db, update.standId);
    await saveCheckResult(db, { contentType: 'update', id }, checkText([update.text]));
  });
}

const CHECK_BY_CONTENT_TYPE = { stand: checkStand, photo: checkPhoto, update: checkUpdate };

/** Approves, holds or rejects a pending item. Does nothing if it is already held or decided. */
export function checkContent(dependencies: Dependencies, subject: CheckSubject): Promise<void> {
  return CHECK_BY_CONTENT_TYPE[subject.contentType](dependencies, subject.id);
}

export function holdAfterFailedCheck(
  { database }: Dependencies,
  subject: CheckSubject,
): Promise<void> {
  return saveCheckResult(database.privileged, subject, {
    verdict: 'hold',
    reason: GENERIC_HOLD_REASON,
  });
}

/** Replaces the jobs of a killed worker, which graphile-worker keeps locked for 4 hours. */
export async function recoverStalledChecks({ database }: Dependencies): Promise<void> {
  await holdUncheckedContent(database.privileged, {
    minAgeMinutes: HOLD_AFTER_MINUTES,
    reason: GENERIC_HOLD_REASON,
  });
  await enqueueUncheckedContent(database.privileged, {
    minAgeMinutes: REENQUEUE_AFTER_MINUTES,
    maxAgeMinutes: HOLD_AFTER_MINUTES,
  });
}
