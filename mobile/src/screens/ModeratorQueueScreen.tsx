import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ModeratorQueueScreen(): ReactNode {
  return (
    <Screen title="ModeratorQueue" exit="back">
      {null}
    </Screen>
  );
}
