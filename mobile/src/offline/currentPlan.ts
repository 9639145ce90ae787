import type { PlanStop } from '@wayside/core';
import type { AppServices } from '../context/appServices';
import { findPlanStops } from '../utils/plan/planDates';
import { OVERLAYS } from './overlays';
import { readViewerData } from './viewerCache';
import { getCollectionQuery } from './viewerQueries';

/** Fetches the user's plans unless they are cached. Offline, it returns instead of waiting. */
export async function loadMissingPlans(services: AppServices, userId: string): Promise<void> {
  const query = getCollectionQuery(services, userId, 'plans');
  const isCached = services.queryClient.getQueryData(query.queryKey) !== undefined;
  if (!isCached && services.deviceStore.getState().isOnline) {
    await services.queryClient.prefetchQuery(query);
  }
}

/** Returns the cached stops of `date` with the unsent writes, or null when no plans are cached. */
export async function readCurrentStops(
  { queryClient, writeQueues }: AppServices,
  userId: string,
  date: string,
): Promise<PlanStop[] | null> {
  const queueStore = writeQueues.getQueueStore(userId);
  await queueStore.getState().loadEntries();
  const [plans] = readViewerData({ queryClient, viewerId: userId }, 'plans');
  const entries = queueStore.getState().entries.filter(({ status }) => status === 'waiting');
  return plans ? findPlanStops(entries.reduce(OVERLAYS.plans, plans), date) : null;
}
