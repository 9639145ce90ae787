import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function PastPlansScreen(): ReactNode {
  return (
    <Screen title="PastPlans" exit="back">
      {null}
    </Screen>
  );
}
