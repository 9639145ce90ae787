import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function UnsentChangesScreen(): ReactNode {
  return (
    <Screen title="UnsentChanges" exit="close">
      {null}
    </Screen>
  );
}
