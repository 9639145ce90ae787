import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useModerationStand } from '../../hooks/moderation/useModerationQueries';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { layout } from '../../styles/layout';
import {
  buildHideAction,
  buildRestoreAction,
  canHideStand,
  canMergeStand,
} from '../../utils/moderation/standModeration';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { ListRow } from '../common/ListRow';
import { QueryFallback } from '../common/QueryFallback';
import { CategoryTags } from '../stand/CategoryTags';
import { DecisionRow } from './DecisionRow';
import { MergeRow } from './MergeRow';
import { OwnerCard } from './OwnerCard';
import { StandLocationMap } from './StandLocationMap';
import { StandNotes } from './StandNotes';
import { StandStatusTag } from './StandStatusTag';

export function StandTools({ standId }: { standId: string }): ReactNode {
  const navigation = useNavigation();
  const query = useModerationStand(standId);
  const refreshControl = usePullToRefresh(query.refetch);
  const stand = query.data;

  if (!stand) {
    return <QueryFallback query={query} />;
  }
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={layout.screenContent}
      testID="stand-tools"
    >
      <StandLocationMap stand={stand} />
      <Card style={layout.column}>
        <StandStatusTag status={stand.status} />
        <AppText variant="heading" role="heading">
          {stand.name}
        </AppText>
        {stand.address ? <IconText icon="map-marker-outline" text={stand.address} /> : null}
        {stand.owners.length === 0 && <IconText icon="account-outline" text="No owner" />}
        <CategoryTags stand={stand} />
        <StandNotes stand={stand} />
        {stand.status === 'approved' && (
          <ListRow
            label="See its public page"
            color="accent"
            onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
          />
        )}
      </Card>
      {stand.status !== 'rejected' && (
        <Card heading="Listing" style={layout.column}>
          {stand.status === 'hidden' && <DecisionRow action={buildRestoreAction(stand)} />}
          {canMergeStand(stand) && <MergeRow stand={stand} />}
          {canHideStand(stand) && <DecisionRow action={buildHideAction(stand)} />}
        </Card>
      )}
      {stand.owners.map((owner) => (
        <OwnerCard key={owner.id} stand={stand} owner={owner} />
      ))}
    </ScrollView>
  );
}
