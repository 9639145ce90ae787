import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function StandDetailScreen(): ReactNode {
  return (
    <Screen title="StandDetail" exit="back">
      {null}
    </Screen>
  );
}
