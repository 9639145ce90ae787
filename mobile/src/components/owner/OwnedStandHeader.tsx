import { useNavigation } from '@react-navigation/native';
import type { OwnedStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatCount } from '../../utils/countText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FreshnessText } from '../stand/StandFacts';
import { CardSegment } from './CardSegment';

export function OwnedStandHeader({ stand }: { stand: OwnedStand }): ReactNode {
  const navigation = useNavigation();
  return (
    <CardSegment position="top">
      <Touchable
        accessibilityHint="Shows the stand as visitors see it"
        onPress={() => navigation.navigate('StandDetail', { standId: stand.id })}
        style={layout.row}
        testID="owned-stand-header"
      >
        <View style={layout.fill}>
          <AppText variant="heading">{stand.name}</AppText>
          <AppText variant="secondary">
            {formatCount(stand.followerCount, 'follower')} · <FreshnessText stand={stand} />
          </AppText>
        </View>
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
    </CardSegment>
  );
}
