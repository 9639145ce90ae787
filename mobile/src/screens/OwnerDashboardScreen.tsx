import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function OwnerDashboardScreen(): ReactNode {
  return (
    <Screen title="OwnerDashboard" exit="back">
      {null}
    </Screen>
  );
}
