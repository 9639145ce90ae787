import { getFreshness, type StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { useDistanceText } from '../../hooks/useDistanceText';
import { layout } from '../../styles/layout';
import { describeCheckIn, isRecentCheckIn } from '../../utils/checkInText';
import { describeMatchedItem } from '../../utils/goodsText';
import { describeOpenStatus } from '../../utils/openStatusText';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';
import { Tag } from '../common/Tag';

// The one-line facts that cards, the summary sheet and Stand Detail share.

interface FactProps {
  stand: StandSummary;
}

export function StandHeading({ stand }: FactProps): ReactNode {
  const distanceText = useDistanceText(stand);
  return (
    <View style={styles.heading}>
      <AppText variant="heading" numberOfLines={2} style={layout.fill}>
        {stand.name}
      </AppText>
      {distanceText !== null && (
        <AppText variant="secondary" testID="stand-distance">
          {distanceText}
        </AppText>
      )}
    </View>
  );
}

export function OpenStatusText({ stand }: FactProps): ReactNode {
  const { text, color } = describeOpenStatus(stand, useNow());
  return (
    <AppText variant="secondary" color={color}>
      {text}
    </AppText>
  );
}

export function FreshnessText({
  stand,
  variant = 'secondary',
}: FactProps & { variant?: 'secondary' | 'metadata' }): ReactNode {
  const { label, isStale } = getFreshness(stand, useNow());
  return (
    <AppText variant={variant} color={isStale ? 'warning' : 'secondaryText'}>
      {label}
    </AppText>
  );
}

export function PendingTag(): ReactNode {
  return <Tag label="pending" icon="clock-outline" color="warning" />;
}

export function MatchedItemText({ stand }: FactProps): ReactNode {
  const now = useNow();
  return (
    stand.matchedItem && (
      <IconText icon="magnify" {...describeMatchedItem(stand.matchedItem, now)} />
    )
  );
}

export function LatestCheckInText({ stand: { latestCheckIn } }: FactProps): ReactNode {
  const now = useNow();
  if (!latestCheckIn || !isRecentCheckIn(latestCheckIn, now)) {
    return null;
  }
  return (
    <IconText
      icon="account-check-outline"
      text={describeCheckIn(latestCheckIn, now)}
      variant="metadata"
    />
  );
}

const styles = StyleSheet.create({ heading: { ...layout.row, alignItems: 'baseline' } });
