import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function EditStandScreen(): ReactNode {
  return (
    <Screen title="EditStand" exit="close">
      {null}
    </Screen>
  );
}
