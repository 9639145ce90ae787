import { AccessibilityInfo } from 'react-native';
import { getStandIds, optimizeStops, shiftStop, sortStops } from '../../utils/plan/planEdits';
import { useEditPlan } from './useEditPlan';
import { useShowToast } from '../useToast';

interface PlanOrder {
  setOrder: (standIds: string[]) => void;
  /** Announces the stop's new position to screen readers. */
  moveStop: (standId: string, offset: number) => Promise<void>;
  /** Runs on the device, so it works offline. Offers Undo. */
  optimizeOrder: () => Promise<void>;
}

export function usePlanOrder(): PlanOrder {
  const editPlan = useEditPlan();
  const showToast = useShowToast();

  function setOrder(standIds: string[]): void {
    void editPlan((stops) => sortStops(stops, standIds));
  }

  async function moveStop(standId: string, offset: number): Promise<void> {
    const edit = await editPlan((stops) => shiftStop(stops, standId, offset));
    if (edit) {
      const stopNumber = getStandIds(edit.stops).indexOf(standId) + 1;
      AccessibilityInfo.announceForAccessibility(`Now stop ${stopNumber} of ${edit.stops.length}`);
    }
  }

  async function optimizeOrder(): Promise<void> {
    const edit = await editPlan(optimizeStops);
    if (edit === null) {
      return;
    }
    if (edit.stops === edit.previousStops) {
      showToast({ message: 'This order is already the shortest.' });
      return;
    }
    showToast({
      message: 'Stops reordered for the shortest drive',
      actions: [{ label: 'Undo', onPress: () => setOrder(getStandIds(edit.previousStops)) }],
    });
  }

  return { setOrder, moveStop, optimizeOrder };
}
