import { MAX_PLAN_STOPS, type PlanStop } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useExploreAction } from '../../hooks/useExploreAction';
import { usePlanRoute } from '../../hooks/plan/usePlanRoute';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import {
  getListedStands,
  getRemainingStands,
  MINUTES_PER_STOP,
} from '../../utils/plan/planSchedule';
import { AppText } from '../common/AppText';
import { Placeholder } from '../common/Placeholder';
import { PlanMap } from './PlanMap';
import { PlanNotice } from './PlanNotice';
import { PlanTotals } from './PlanTotals';
import { StopList } from './StopList';

const FOOTNOTE_TEXT = [
  'Tap a stop’s number to mark it visited.',
  `Times start now and allow ${MINUTES_PER_STOP} minutes a stop.`,
].join('\n');

interface TodayPlanProps {
  stops: PlanStop[];
  refetchStops: () => Promise<unknown>;
}

function EmptyPlan(): ReactNode {
  return (
    <Placeholder
      icon="map-marker-path"
      heading="Add stands from Explore."
      message={`Line up as many as ${MAX_PLAN_STOPS} stops for today. Your plan works without signal.`}
      action={useExploreAction()}
    />
  );
}

export function TodayPlan({ stops, refetchStops }: TodayPlanProps): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const routeQuery = usePlanRoute(stops);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([refetchStops(), routeQuery.isError && routeQuery.refetch()]),
  );
  useRefetchOnFocus(routeQuery);

  return (
    <Animated.ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      testID="today-plan"
    >
      <PlanMap stops={stops} />
      {getListedStands(stops).length > 1 && <PlanTotals routeQuery={routeQuery} />}
      <PlanNotice stops={stops} />
      {stops.length > 0 ? <StopList stops={stops} scrollRef={scrollRef} /> : <EmptyPlan />}
      {getRemainingStands(stops).length > 0 && (
        <AppText variant="metadata" isCentered>
          {FOOTNOTE_TEXT}
        </AppText>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.screenContent, gap: 12, paddingTop: SPACING.sm },
});
