import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { usePlanMembership } from '../../hooks/plan/usePlanMembership';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { getStopName } from '../../utils/plan/planText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { type StopProps, StopSummary } from './StopSummary';
import { VisitedToggle } from './VisitedToggle';

export function StopCard({ stop, index, stopCount }: StopProps): ReactNode {
  const { removeStop } = usePlanMembership();
  return (
    <Card style={styles.card} testID="stop-card">
      <VisitedToggle stop={stop} index={index} />
      <StopSummary stop={stop} index={index} stopCount={stopCount} />
      <IconButton
        icon="close"
        label={`Remove stop ${index + 1}, ${getStopName(stop)}`}
        color="secondaryText"
        onPress={() => removeStop(stop.standId)}
      />
      <Sortable.Handle>
        <View style={styles.handle} testID="stop-handle">
          <Icon name="drag" size={26} color="secondaryText" />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, gap: 0, padding: 0 },
  handle: { width: MIN_TOUCH_SIZE, height: 60, justifyContent: 'center', paddingLeft: 6 },
});
