import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ModerateStandScreen(): ReactNode {
  return (
    <Screen title="ModerateStand" exit="back">
      {null}
    </Screen>
  );
}
