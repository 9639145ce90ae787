import { useNavigation } from '@react-navigation/native';
import type { PlannedStand, PlanStop } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEditPlan } from '../../hooks/plan/useEditPlan';
import { useShowToast } from '../../hooks/useToast';
import { setStopVisited } from '../../utils/plan/planEdits';
import { getStopName } from '../../utils/plan/planText';
import { Touchable } from '../common/Touchable';
import { StopBadge } from './StopBadge';

export function VisitedToggle({ stop, index }: { stop: PlanStop; index: number }): ReactNode {
  const navigation = useNavigation();
  const editPlan = useEditPlan();
  const showToast = useShowToast();

  function offerCheckIn({ id, name, categories }: PlannedStand): void {
    const stand = { id, name, categories };
    showToast({
      message: 'Visited. What did you find?',
      actions: [{ label: 'Check in', onPress: () => navigation.navigate('CheckIn', { stand }) }],
    });
  }

  async function toggleVisited(): Promise<void> {
    const isVisited = !stop.visited;
    const edit = await editPlan((stops) => setStopVisited(stops, stop.standId, isVisited));
    if (edit && isVisited && stop.stand) {
      offerCheckIn(stop.stand);
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Visited stop ${index + 1}, ${getStopName(stop)}`}
      aria-checked={stop.visited}
      disabled={stop.stand === null}
      onPress={toggleVisited}
      style={styles.toggle}
    >
      <StopBadge index={index} isVisited={stop.visited} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 12, paddingRight: 10 },
});
