import type { ReactNode } from 'react';
import { Notice } from '../components/common/Notice';
import { Placeholder } from '../components/common/Placeholder';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { ListingStatusNotice } from '../components/standDetail/ListingStatusNotice';
import { ManagementActions } from '../components/standDetail/ManagementActions';
import { StandFooter } from '../components/standDetail/StandFooter';
import { StandScrollView } from '../components/standDetail/StandScrollView';
import { DetailSections, SummarySections } from '../components/standDetail/StandSections';
import { StandTitle } from '../components/standDetail/StandTitle';
import { VisitorActions } from '../components/standDetail/VisitorActions';
import { useDisplayedStand } from '../hooks/standDetail/useDisplayedStand';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import type { RootScreenProps } from '../navigation/routeParams';

export function StandDetailScreen({
  navigation,
  route,
}: RootScreenProps<'StandDetail'>): ReactNode {
  const { standId } = route.params;
  const { query, stand } = useDisplayedStand(standId);
  useRefetchOnFocus(query);

  if (stand === undefined) {
    return (
      <Screen title="Stand">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (stand === null) {
    return (
      <Screen title="Stand">
        <Placeholder
          icon="store-off-outline"
          heading="No longer listed"
          message="This stand has been taken off the map."
          action={{
            label: 'Find other stands',
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      </Screen>
    );
  }

  const isListed = stand.status === 'approved';
  return (
    <ScreenFrame footer={isListed && <StandFooter stand={stand} />}>
      <StandScrollView stand={stand} onRefresh={query.refetch}>
        <StandTitle stand={stand} />
        {stand.id !== standId && (
          <Notice icon="call-merge" text="The stand you opened was merged into this listing." />
        )}
        {isListed ? <VisitorActions stand={stand} /> : <ListingStatusNotice stand={stand} />}
        <ManagementActions stand={stand} />
        {isListed && <Notice text="Availability changes quickly — confirm before a special trip" />}
        {query.data ? (
          <DetailSections stand={stand} />
        ) : (
          <SummarySections stand={stand} query={query} />
        )}
      </StandScrollView>
    </ScreenFrame>
  );
}
