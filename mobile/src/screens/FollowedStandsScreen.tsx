import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function FollowedStandsScreen(): ReactNode {
  return (
    <Screen title="FollowedStands" exit="back">
      {null}
    </Screen>
  );
}
