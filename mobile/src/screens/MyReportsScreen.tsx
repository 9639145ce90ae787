import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function MyReportsScreen(): ReactNode {
  return (
    <Screen title="MyReports" exit="back">
      {null}
    </Screen>
  );
}
