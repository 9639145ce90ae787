import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function FollowingScreen(): ReactNode {
  return (
    <Screen title="Following" exit="none">
      {null}
    </Screen>
  );
}
