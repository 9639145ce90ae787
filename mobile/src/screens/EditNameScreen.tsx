import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function EditNameScreen(): ReactNode {
  return (
    <Screen title="EditName" exit="close">
      {null}
    </Screen>
  );
}
