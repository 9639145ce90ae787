import type { PlanStop } from '@wayside/core';
import { type ReactNode, useCallback } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { usePlanOrder } from '../../hooks/plan/usePlanOrder';
import { useScheduledStops } from '../../hooks/plan/useScheduledStops';
import type { ScheduledStop } from '../../utils/plan/planSchedule';
import { StopCard } from './StopCard';

interface StopListProps {
  stops: PlanStop[];
  /** The enclosing scroll view, which scrolls when a stop is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

function getStopKey(stop: PlanStop): string {
  return stop.standId;
}

export function StopList({ stops, scrollRef }: StopListProps): ReactNode {
  const { setOrder } = usePlanOrder();
  const renderStop = useCallback<SortableGridRenderItem<ScheduledStop>>(
    ({ item, index }) => <StopCard stop={item} index={index} stopCount={stops.length} />,
    [stops.length],
  );
  return (
    <Sortable.Grid
      data={useScheduledStops(stops)}
      keyExtractor={getStopKey}
      renderItem={renderStop}
      onDragEnd={({ indexToKey }) => setOrder(indexToKey)}
      scrollableRef={scrollRef}
      rowGap={12}
      customHandle
      dragActivationDelay={0}
      overDrag="vertical"
      enableActiveItemSnap={false}
      activeItemScale={1.03}
      inactiveItemOpacity={0.7}
    />
  );
}
