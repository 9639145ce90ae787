import { useNavigation } from '@react-navigation/native';
import type { StandDetail } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePlanMembership } from '../../hooks/plan/usePlanMembership';
import { useRunSignedIn } from '../../hooks/useRunSignedIn';
import { useShowToast } from '../../hooks/useToast';
import { useTodayPlan } from '../../hooks/plan/useTodayPlan';
import { createStop, hasStop } from '../../utils/plan/planEdits';
import { Button } from '../common/Button';

interface AddToPlanButtonProps {
  stand: StandDetail;
  style?: StyleProp<ViewStyle>;
}

export function AddToPlanButton({ stand, style }: AddToPlanButtonProps): ReactNode {
  const navigation = useNavigation();
  const runSignedIn = useRunSignedIn();
  const showToast = useShowToast();
  const { stops } = useTodayPlan();
  const { addStop, removeStop } = usePlanMembership();
  const [isAdding, setIsAdding] = useState(false);

  function openPlan(): void {
    navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true });
  }

  async function addStand(): Promise<void> {
    setIsAdding(true);
    const isAdded = await addStop(createStop(stand));
    setIsAdding(false);
    if (isAdded) {
      const actions = [{ label: 'View plan', onPress: openPlan }];
      showToast({ message: 'Added to today’s plan', actions });
    }
  }

  return stops && hasStop(stops, stand.id) ? (
    <Button
      variant="outlined"
      icon="check"
      label="In plan"
      aria-selected
      accessibilityHint="Removes this stand from today’s plan"
      onPress={() => removeStop(stand.id)}
      style={style}
      testID="plan-toggle"
    />
  ) : (
    <Button
      label="Add to today's plan"
      isBusy={isAdding && stops === undefined}
      onPress={() => runSignedIn(addStand)}
      style={style}
      testID="plan-toggle"
    />
  );
}
