import type { UseQueryResult } from '@tanstack/react-query';
import type { PlanRoute } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useDevice';
import { usePlanOrder } from '../../hooks/plan/usePlanOrder';
import { usePreference } from '../../hooks/usePreference';
import { layout } from '../../styles/layout';
import { formatRouteTotals } from '../../utils/plan/planText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function PlanTotals({ routeQuery }: { routeQuery: UseQueryResult<PlanRoute> }): ReactNode {
  const { data: route, isEnabled, isPlaceholderData } = routeQuery;
  const isOnline = useIsOnline();
  const [distanceUnit] = usePreference('distanceUnit');
  const { optimizeOrder } = usePlanOrder();
  return (
    <View style={layout.wrappingRow}>
      <View accessible aria-busy={isPlaceholderData} style={styles.totals}>
        <AppText
          variant="heading"
          color={isPlaceholderData ? 'secondaryText' : 'text'}
          testID="plan-totals"
        >
          {route && isOnline && isEnabled ? formatRouteTotals(route, distanceUnit) : '—'}
        </AppText>
        <AppText variant="metadata">Estimated driving</AppText>
      </View>
      <Button variant="outlined" label="Optimise order" onPress={optimizeOrder} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With a fixed basis, large text moves the button to the next line but longer totals do not.
  totals: { flexGrow: 1, flexBasis: 140 },
});
