import { MAX_PLAN_STOPS, type PlanStop } from '@wayside/core';
import { getStandIds, hasStop, insertStop, omitStop } from '../../utils/plan/planEdits';
import { useEditPlan } from './useEditPlan';
import { useShowToast } from '../useToast';

const PLAN_FULL_TEXT = `Today’s plan is full at ${MAX_PLAN_STOPS} stops. Remove one to add another.`;

interface PlanMembership {
  /** Resolves to true when the plan has the stop. `index` defaults to the end of the plan. */
  addStop: (stop: PlanStop, index?: number) => Promise<boolean>;
  /** Offers Undo. */
  removeStop: (standId: string) => Promise<void>;
}

export function usePlanMembership(): PlanMembership {
  const editPlan = useEditPlan();
  const showToast = useShowToast();

  async function addStop(stop: PlanStop, index?: number): Promise<boolean> {
    const edit = await editPlan((stops) => insertStop(stops, stop, index));
    const isInPlan = edit !== null && hasStop(edit.stops, stop.standId);
    if (edit && !isInPlan) {
      showToast({ message: PLAN_FULL_TEXT });
    }
    return isInPlan;
  }

  async function removeStop(standId: string): Promise<void> {
    const edit = await editPlan((stops) => omitStop(stops, standId));
    const previousStops = edit?.previousStops ?? [];
    const index = getStandIds(previousStops).indexOf(standId);
    const stop = previousStops[index];
    if (stop) {
      showToast({
        message: `${stop.stand?.name ?? 'Stop'} removed from today’s plan`,
        actions: [
          {
            label: 'Undo',
            onPress: () => {
              void addStop(stop, index);
            },
          },
        ],
      });
    }
  }

  return { addStop, removeStop };
}
