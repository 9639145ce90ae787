import type { SuspendedUser } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { getMemberName } from '../../utils/moderation/moderationText';
import { buildReinstateAction } from '../../utils/moderation/userModeration';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { DecisionRow } from './DecisionRow';
import { QueueCard } from './QueueCard';

export const SuspendedUserCard = memo(({ item: user }: { item: SuspendedUser }): ReactNode => (
  <QueueCard
    tag={{ label: 'Suspended account', icon: 'account-cancel-outline' }}
    timestamp={user.suspendedAt}
    actions={<DecisionRow action={buildReinstateAction(user)} />}
  >
    <AppText variant="heading">{getMemberName(user)}</AppText>
    <Notice text={user.suspensionReason} />
  </QueueCard>
));
