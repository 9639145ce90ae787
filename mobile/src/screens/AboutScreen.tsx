import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About" exit="back">
      {null}
    </Screen>
  );
}
