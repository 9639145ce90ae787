import { useNavigation } from '@react-navigation/native';
import type { ModerationStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A card's heading, which opens the moderator's tools for the stand. */
export function StandLink({ stand }: { stand: ModerationStand }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ModerateStand', { standId: stand.id })}
      style={styles.link}
    >
      <View style={layout.fill}>
        <AppText variant="heading">{stand.name}</AppText>
        {stand.address ? <AppText variant="metadata">{stand.address}</AppText> : null}
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { ...layout.row, minHeight: MIN_TOUCH_SIZE } });
