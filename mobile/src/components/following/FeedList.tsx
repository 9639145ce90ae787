import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExploreAction } from '../../hooks/useExploreAction';
import { useFeed } from '../../hooks/following/useFeed';
import { useFeedVisit } from '../../hooks/following/useFeedVisit';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useCollection } from '../../hooks/useViewerQuery';
import { SPACING } from '../../styles/theme';
import { formatCount } from '../../utils/countText';
import { isUnread } from '../../utils/following/feedUnread';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { QueryList } from '../common/QueryList';
import { FeedCard } from './FeedCard';

function FollowedStandsLink({ followCount }: { followCount: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.link}>
      <ListRow
        icon="storefront-outline"
        label={`${formatCount(followCount, 'stand')} you follow`}
        onPress={() => navigation.navigate('FollowedStands')}
        testID="followed-stands-link"
      />
    </Card>
  );
}

export function FeedList(): ReactNode {
  const exploreAction = useExploreAction();
  const feedQuery = useFeed();
  const followCount = useCollection('follows').data?.length ?? 0;
  const previousReadAt = useFeedVisit(feedQuery.data);
  useRefetchOnFocus(feedQuery);

  return (
    <QueryList
      query={feedQuery}
      items={feedQuery.data}
      renderItem={({ item }) => <FeedCard item={item} isUnread={isUnread(item, previousReadAt)} />}
      ListHeaderComponent={
        followCount > 0 ? <FollowedStandsLink followCount={followCount} /> : null
      }
      emptyPlaceholder={{
        icon: 'bell-outline',
        heading: 'Follow stands to see their news.',
        message:
          followCount > 0
            ? 'Nothing yet from the stands you follow.'
            : 'Tap Follow on a stand to hear what’s just been picked or baked.',
        action: exploreAction,
      }}
      contentContainerStyle={styles.content}
      testID="feed-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  link: { paddingVertical: 0 },
});
