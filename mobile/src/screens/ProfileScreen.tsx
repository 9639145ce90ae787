import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ProfileScreen(): ReactNode {
  return (
    <Screen title="Profile" exit="none">
      {null}
    </Screen>
  );
}
