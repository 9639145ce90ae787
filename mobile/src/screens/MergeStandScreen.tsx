import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function MergeStandScreen(): ReactNode {
  return (
    <Screen title="MergeStand" exit="close">
      {null}
    </Screen>
  );
}
