import type { QueuedClaim } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { joinWords } from '../../utils/countText';
import { getMemberName } from '../../utils/moderation/moderationText';
import { buildClaimVerdicts } from '../../utils/moderation/queueVerdicts';
import { IconText } from '../common/IconText';
import { Notice } from '../common/Notice';
import { AuthorRow } from './AuthorRow';
import { DecisionRow } from './DecisionRow';
import { EnlargeablePhoto } from './EnlargeablePhoto';
import { QueueCard } from './QueueCard';
import { Quotation } from './Quotation';
import { StandLink } from './StandLink';
import { StandStatusTag } from './StandStatusTag';

export const ClaimCard = memo(({ item: claim }: { item: QueuedClaim }): ReactNode => {
  const { approval, rejection } = buildClaimVerdicts(claim);
  const { stand, proofPhoto } = claim;
  return (
    <QueueCard
      tag={{ label: 'Claim', icon: 'key-outline' }}
      timestamp={claim.createdAt}
      actions={
        <>
          <DecisionRow action={approval} />
          <DecisionRow action={rejection} />
        </>
      }
    >
      <StandLink stand={stand} />
      {stand.status !== 'approved' && <StandStatusTag status={stand.status} />}
      {stand.owners.length > 0 && (
        <Notice
          tone="warning"
          text={`Already owned by ${joinWords(stand.owners.map(getMemberName))}`}
        />
      )}
      <Quotation label="Statement" text={claim.statement} />
      {proofPhoto ? (
        <EnlargeablePhoto photo={proofPhoto} label="Proof photo" />
      ) : (
        <IconText icon="image-off-outline" text="No proof photo" />
      )}
      <AuthorRow prefix="Claimed by" user={claim.claimant} />
    </QueueCard>
  );
});
