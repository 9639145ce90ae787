import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ExploreScreen(): ReactNode {
  return (
    <Screen title="Explore" exit="none">
      {null}
    </Screen>
  );
}
