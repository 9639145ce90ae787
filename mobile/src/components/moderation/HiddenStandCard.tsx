import type { HiddenStand } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import {
  buildHideAction,
  buildRestoreAction,
  canHideStand,
} from '../../utils/moderation/standModeration';
import { Notice } from '../common/Notice';
import { DecisionRow } from './DecisionRow';
import { QueueCard } from './QueueCard';
import { StandLink } from './StandLink';

export const HiddenStandCard = memo(({ item: stand }: { item: HiddenStand }): ReactNode => (
  <QueueCard
    tag={{
      label: stand.hiddenBy === 'reports' ? 'Hidden by reports' : 'Hidden by a moderator',
      icon: 'eye-off-outline',
    }}
    timestamp={stand.hiddenAt}
    actions={
      <>
        <DecisionRow action={buildRestoreAction(stand)} />
        {canHideStand(stand) && <DecisionRow action={buildHideAction(stand)} />}
      </>
    }
  >
    <StandLink stand={stand} />
    <Notice text={stand.hiddenReason} />
  </QueueCard>
));
