import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function PostUpdateScreen(): ReactNode {
  return (
    <Screen title="PostUpdate" exit="close">
      {null}
    </Screen>
  );
}
