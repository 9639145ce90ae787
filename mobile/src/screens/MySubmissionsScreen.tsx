import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function MySubmissionsScreen(): ReactNode {
  return (
    <Screen title="MySubmissions" exit="back">
      {null}
    </Screen>
  );
}
