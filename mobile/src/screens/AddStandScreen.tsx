import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function AddStandScreen(): ReactNode {
  return (
    <Screen title="AddStand" exit="close">
      {null}
    </Screen>
  );
}
