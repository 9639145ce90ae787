import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';
import { ModeratorGate } from '../components/moderation/ModeratorGate';
import { StandTools } from '../components/moderation/StandTools';
import type { RootScreenProps } from '../navigation/routeParams';

export function ModerateStandScreen({ route }: RootScreenProps<'ModerateStand'>): ReactNode {
  return (
    <Screen title="Moderate stand">
      <ModeratorGate>
        <StandTools standId={route.params.standId} />
      </ModeratorGate>
    </Screen>
  );
}
