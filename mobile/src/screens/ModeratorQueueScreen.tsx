import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';
import { ModerationQueue } from '../components/moderation/ModerationQueue';
import { ModeratorGate } from '../components/moderation/ModeratorGate';

export function ModeratorQueueScreen(): ReactNode {
  return (
    <Screen title="Moderator queue">
      <ModeratorGate>
        <ModerationQueue />
      </ModeratorGate>
    </Screen>
  );
}
