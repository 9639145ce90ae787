import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useDevice';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { QueryFallback, type QueryStatus } from '../common/QueryFallback';
import { BeforeYouGoCard } from './BeforeYouGoCard';
import { CheckInsCard } from './CheckInsCard';
import { GoodsCard } from './GoodsCard';
import { HoursCard } from './HoursCard';
import { ListingActionsCard } from './ListingActionsCard';
import { UpdatesCard } from './UpdatesCard';

export function DetailSections({ stand }: { stand: StandDetail }): ReactNode {
  return (
    <>
      <GoodsCard stand={stand} />
      <CheckInsCard checkIns={stand.recentCheckIns} />
      <BeforeYouGoCard stand={stand} />
      <HoursCard schedule={stand} />
      <UpdatesCard stand={stand} />
      {stand.status === 'approved' && <ListingActionsCard stand={stand} />}
      {stand.attribution !== null && (
        <AppText variant="metadata" isCentered>
          {stand.attribution}
        </AppText>
      )}
    </>
  );
}

interface SummarySectionsProps {
  stand: StandDetail;
  /** The query of the detail, which has no data yet. */
  query: QueryStatus;
}

/** The sections that a cached summary can fill. */
export function SummarySections({ stand, query }: SummarySectionsProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <GoodsCard stand={stand} />
      {isOnline ? (
        <QueryFallback query={query} />
      ) : (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text="Stock, photos and visit details will load when you have signal."
        />
      )}
      <CheckInsCard checkIns={stand.recentCheckIns} />
      <HoursCard schedule={stand} />
    </>
  );
}
