import { formatLocalDate, type PlanStop } from '@wayside/core';
import { Mutex } from 'async-mutex';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { loadMissingPlans, readCurrentStops } from '../../offline/currentPlan';
import { useShowToast } from '../useToast';
import { useEnqueueWrites } from '../useWriteQueue';

const PLAN_UNAVAILABLE_TEXT = 'Couldn’t load today’s plan. Try again when you have signal.';

// `replace_plan` sends the whole plan, so an edit must not read it until the last one is queued.
const editMutex = new Mutex();

/** Returns `stops` itself to leave the plan unchanged. */
type StopsTransform = (stops: PlanStop[]) => PlanStop[];

interface PlanEdit {
  previousStops: PlanStop[];
  stops: PlanStop[];
}

/**
 * Returns the function that applies `transform` to the current stops of today's plan. It resolves
 * to null, and tells the user, when the plan cannot be loaded or the write cannot be stored.
 */
export function useEditPlan(): (transform: StopsTransform) => Promise<PlanEdit | null> {
  const services = useServices();
  const enqueueWrites = useEnqueueWrites();
  const showToast = useShowToast();
  return useCallback(
    async (transform) => {
      const { viewerId } = services.getViewerCache();
      await loadMissingPlans(services, viewerId);
      return editMutex.runExclusive(async () => {
        const date = formatLocalDate(services.deviceStore.getState().now);
        const previousStops = await readCurrentStops(services, viewerId, date).catch(() => null);
        if (previousStops === null) {
          showToast({ message: PLAN_UNAVAILABLE_TEXT });
          return null;
        }
        const stops = transform(previousStops);
        if (stops === previousStops) {
          return { previousStops, stops };
        }
        const orderedStops = stops.map((stop, order) => ({ ...stop, order }));
        const isQueued = await enqueueWrites({ type: 'replace_plan', date, stops: orderedStops });
        return isQueued ? { previousStops, stops } : null;
      });
    },
    [services, enqueueWrites, showToast],
  );
}
