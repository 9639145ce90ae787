import type { ModerationStand, ModerationUser } from '@wayside/core';
import type { ReactNode } from 'react';
import { layout } from '../../styles/layout';
import { getMemberName } from '../../utils/moderation/moderationText';
import { buildRevokeAction } from '../../utils/moderation/userModeration';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { DecisionRow } from './DecisionRow';
import { SuspensionRow } from './SuspensionRow';

interface OwnerCardProps {
  stand: ModerationStand;
  owner: ModerationUser;
}

export function OwnerCard({ stand, owner }: OwnerCardProps): ReactNode {
  return (
    <Card style={layout.column}>
      <ListRow
        icon="account-key-outline"
        label={getMemberName(owner)}
        description={owner.isSuspended ? 'Owner · suspended' : 'Owner'}
      />
      <DecisionRow action={buildRevokeAction(stand, owner)} />
      <SuspensionRow user={owner} />
    </Card>
  );
}
