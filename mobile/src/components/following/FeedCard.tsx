import { useNavigation } from '@react-navigation/native';
import type { FeedItem } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { formatAge } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RemotePhoto } from '../common/RemotePhoto';
import { Tag } from '../common/Tag';

interface FeedCardProps {
  item: FeedItem;
  isUnread: boolean;
}

export const FeedCard = memo(({ item, isUnread }: FeedCardProps): ReactNode => {
  const { standId, standName, createdAt, text, photo } = item;
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('StandDetail', { standId })} testID="feed-card">
      <View style={styles.header}>
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {standName}
          </AppText>
          <AppText variant="metadata">{formatAge(createdAt, now)}</AppText>
        </View>
        {isUnread && <Tag label="New" icon="bell-ring-outline" color="accent" />}
      </View>
      <AppText>{text}</AppText>
      {photo && (
        <RemotePhoto
          path={photo.url}
          isPublic={photo.status === 'approved'}
          accessibilityLabel={photo.caption ?? `Photo from ${standName}`}
          style={styles.photo}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { ...layout.row, alignItems: 'flex-start' },
  photo: { width: '100%', aspectRatio: 3 / 2, marginTop: SPACING.sm, borderRadius: SPACING.sm },
});
