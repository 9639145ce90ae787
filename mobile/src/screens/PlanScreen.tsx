import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Placeholder } from '../components/common/Placeholder';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { TodayPlan } from '../components/plan/TodayPlan';
import { useExternalLinks } from '../hooks/useExternalLinks';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useSession } from '../hooks/useSession';
import { useTodayPlan } from '../hooks/plan/useTodayPlan';
import { getRemainingStands } from '../utils/plan/planSchedule';

const TITLE = "Today's plan";

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  const { openDirections } = useExternalLinks();
  const isGuest = useSession(({ user }) => user === null);
  const { query, stops } = useTodayPlan();
  const [nextStand] = getRemainingStands(stops ?? []);
  useRefetchOnFocus(query);

  if (isGuest) {
    return (
      <Screen title={TITLE} exit="none">
        <Placeholder
          icon="map-marker-path"
          heading="Plan a day of farm stands"
          message="Sign in to line up your stops, find the shortest drive and take it along without signal."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      exit="none"
      headerAction={
        <IconButton
          icon="history"
          label="Past plans"
          onPress={() => navigation.navigate('PastPlans')}
        />
      }
      footer={
        nextStand && (
          <Button
            icon="directions"
            label="Directions to next stop"
            onPress={() => openDirections(nextStand)}
          />
        )
      }
    >
      {stops ? (
        <TodayPlan stops={stops} refetchStops={query.refetch} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
