import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function PlanScreen(): ReactNode {
  return (
    <Screen title="Plan" exit="none">
      {null}
    </Screen>
  );
}
