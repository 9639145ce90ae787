import { useNavigation } from '@react-navigation/native';
import type { PlanStop } from '@wayside/core';
import type { ReactNode } from 'react';
import type { DayPlan } from '../../offline/queryKeys';
import { formatCount } from '../../utils/countText';
import { getStopName } from '../../utils/plan/planText';
import { formatFullDay } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { ListRow } from '../common/ListRow';

function PastStopRow({ stop }: { stop: PlanStop }): ReactNode {
  const { stand, standId, visited } = stop;
  const navigation = useNavigation();
  return (
    <ListRow
      icon={visited ? 'check-circle' : 'map-marker-outline'}
      label={getStopName(stop)}
      description={visited ? 'Visited' : 'Not visited'}
      color={stand ? undefined : 'secondaryText'}
      onPress={stand ? () => navigation.navigate('StandDetail', { standId }) : undefined}
    />
  );
}

export function PastPlanCard({ plan: { date, stops } }: { plan: DayPlan }): ReactNode {
  const visitedCount = stops.filter((stop) => stop.visited).length;
  return (
    <Card heading={formatFullDay(date)} testID="past-plan-card">
      <AppText variant="secondary">
        {visitedCount} of {formatCount(stops.length, 'stop')} visited
      </AppText>
      <DividedList>
        {stops.map((stop) => (
          <PastStopRow key={stop.standId} stop={stop} />
        ))}
      </DividedList>
    </Card>
  );
}
