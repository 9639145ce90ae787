import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ModerationReasonScreen(): ReactNode {
  return (
    <Screen title="ModerationReason" exit="close">
      {null}
    </Screen>
  );
}
