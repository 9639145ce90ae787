import type { CheckState, StandDetail, StandStatus } from '@wayside/core';

const CHECK_POLL_INTERVAL_MS = 2000;

type CheckedItem = CheckState & { status: StandStatus };

/** Returns a query's `refetchInterval`: it polls only while an automatic check is running. */
export function getCheckPollInterval(items: CheckedItem[]): number | false {
  const isCheckRunning = items.some(
    ({ status, heldAt }) => status === 'pending' && heldAt === null,
  );
  return isCheckRunning && CHECK_POLL_INTERVAL_MS;
}

/** Returns the stand and everything on it that goes through automatic checks. */
export function getStandContent(stand: StandDetail): CheckedItem[] {
  const updatePhotos = stand.updates.flatMap((update) => update.photo ?? []);
  return [stand, ...stand.photos, ...stand.updates, ...updatePhotos];
}
