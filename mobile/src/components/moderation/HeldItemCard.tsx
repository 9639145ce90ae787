import type { ContentType, HeldItem } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { buildHeldItemVerdicts } from '../../utils/moderation/queueVerdicts';
import { Notice } from '../common/Notice';
import type { TagProps } from '../common/Tag';
import { DecisionRow } from './DecisionRow';
import { MergeRow } from './MergeRow';
import { QueueCard } from './QueueCard';
import { SubjectContent } from './SubjectContent';

const TYPE_TAGS: Record<ContentType, TagProps> = {
  stand: { label: 'Held stand', icon: 'storefront-outline' },
  photo: { label: 'Held photo', icon: 'image-outline' },
  update: { label: 'Held update', icon: 'bullhorn-outline' },
};

export const HeldItemCard = memo(({ item }: { item: HeldItem }): ReactNode => {
  const { approval, rejection } = buildHeldItemVerdicts(item);
  return (
    <QueueCard
      tag={TYPE_TAGS[item.itemType]}
      timestamp={item.heldAt}
      actions={
        <>
          {item.duplicateOf && <MergeRow stand={item.stand} target={item.duplicateOf} />}
          <DecisionRow action={approval} />
          <DecisionRow action={rejection} />
        </>
      }
    >
      <SubjectContent subject={item}>
        {item.checkReason !== null && <Notice text={item.checkReason} />}
        {item.duplicateOf?.isHiddenAsPrivate && (
          <Notice
            tone="warning"
            text="The stand next to it was hidden as someone’s private home."
          />
        )}
      </SubjectContent>
    </QueueCard>
  );
});
