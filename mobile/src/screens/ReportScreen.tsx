import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ReportScreen(): ReactNode {
  return (
    <Screen title="Report" exit="close">
      {null}
    </Screen>
  );
}
