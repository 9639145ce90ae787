import type { StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDistanceText } from '../../hooks/useDistanceText';
import { AppText } from '../common/AppText';
import { FreshnessText, OpenStatusText } from '../stand/StandFacts';

const LONG_NAME_LENGTH = 36;

export function StandTitle({ stand }: { stand: StandSummary }): ReactNode {
  const distanceText = useDistanceText(stand);
  return (
    <View>
      <AppText
        variant="title"
        role="heading"
        style={stand.name.length > LONG_NAME_LENGTH && styles.longName}
      >
        {stand.name}
      </AppText>
      <View accessible style={styles.statusLine} testID="stand-status-line">
        <OpenStatusText stand={stand} />
        <AppText variant="secondary">
          {distanceText === null ? ' · ' : ` · ${distanceText} · `}
        </AppText>
        <FreshnessText stand={stand} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  longName: { fontSize: 22, lineHeight: 30 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap' },
});
