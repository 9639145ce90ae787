import type { StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDistanceText } from '../../hooks/useDistanceText';
import { AppText } from '../common/AppText';
import { FreshnessText, OpenStatusText } from '../stand/StandFacts';

export function StandTitle({ stand }: { stand: StandSummary }): ReactNode {
  const distanceText = useDistanceText(stand);
  return (
    <View>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
        {stand.name}
      </AppText>
      <AppText variant="secondary" testID="stand-status-line">
        <OpenStatusText stand={stand} />
        {distanceText === null ? ' · ' : ` · ${distanceText} · `}
        <FreshnessText stand={stand} />
      </AppText>
    </View>
  );
}
