import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { Notice } from '../common/Notice';

function describeUnlistedStatus({ status, heldAt }: StandDetail): string {
  switch (status) {
    case 'pending':
      return `This stand is pending. It will appear after ${heldAt ? 'a moderator’s review' : 'checks'}.`;
    case 'rejected':
      return 'This stand wasn’t approved.';
    default:
      return 'This stand is hidden, so visitors can’t see it.';
  }
}

/** Tells a submitter, owner or moderator why the public cannot see the stand. */
export function ListingStatusNotice({ stand }: { stand: StandDetail }): ReactNode {
  const text = [describeUnlistedStatus(stand), stand.checkReason].filter(Boolean).join(' ');
  return stand.status === 'pending' ? (
    <Notice tone="warning" icon="clock-outline" text={text} />
  ) : (
    <Notice tone="danger" text={text} />
  );
}
