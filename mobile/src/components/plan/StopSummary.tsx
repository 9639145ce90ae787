import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { usePlanOrder } from '../../hooks/plan/usePlanOrder';
import type { ScheduledStop } from '../../utils/plan/planSchedule';
import { getStopName } from '../../utils/plan/planText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { StopStatus } from './StopStatus';

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

export interface StopProps {
  stop: ScheduledStop;
  index: number;
  stopCount: number;
}

/** Opens the stand, and has the accessibility actions that replace dragging. */
export function StopSummary({ stop, index, stopCount }: StopProps): ReactNode {
  const { stand, standId } = stop;
  const navigation = useNavigation();
  const { moveStop } = usePlanOrder();
  const Container = stand ? Touchable : View;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === MOVE_UP.name) {
      void moveStop(standId, -1);
    } else if (nativeEvent.actionName === MOVE_DOWN.name) {
      void moveStop(standId, 1);
    }
  }

  return (
    <Container
      accessible
      accessibilityActions={[
        ...(index > 0 ? [MOVE_UP] : []),
        ...(index < stopCount - 1 ? [MOVE_DOWN] : []),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={stand && (() => navigation.navigate('StandDetail', { standId }))}
      style={styles.summary}
    >
      <AppText
        variant="button"
        color={stand ? 'text' : 'secondaryText'}
        numberOfLines={2}
        testID="stop-name"
      >
        {getStopName(stop)}
      </AppText>
      <StopStatus stop={stop} />
    </Container>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingVertical: 10 } });
