import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function CheckInScreen(): ReactNode {
  return (
    <Screen title="CheckIn" exit="close">
      {null}
    </Screen>
  );
}
