import { useNavigation } from '@react-navigation/native';
import { calculateDistanceMeters, type ModerationStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { formatCount } from '../../utils/countText';
import { formatDistance } from '../../utils/distanceText';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';
import { Touchable } from '../common/Touchable';
import { CategoryTags } from '../stand/CategoryTags';
import { StandStatusTag } from './StandStatusTag';

function StandColumn({ stand }: { stand: ModerationStand }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const ownerCount = stand.owners.length;
  return (
    <Touchable
      onPress={() => navigation.navigate('ModerateStand', { standId: stand.id })}
      style={styles.column}
    >
      <StandStatusTag status={stand.status} />
      <AppText variant="button">{stand.name}</AppText>
      {stand.address ? <AppText variant="metadata">{stand.address}</AppText> : null}
      <AppText variant="metadata">
        {ownerCount === 0 ? 'No owner' : formatCount(ownerCount, 'owner')}
      </AppText>
      <CategoryTags stand={stand} />
    </Touchable>
  );
}

interface StandComparisonProps {
  stand: ModerationStand;
  otherStand: ModerationStand;
}

export function StandComparison({ stand, otherStand }: StandComparisonProps): ReactNode {
  const styles = useStyles();
  const [distanceUnit] = usePreference('distanceUnit');
  const distanceText = formatDistance(calculateDistanceMeters(stand, otherStand), distanceUnit);
  return (
    <>
      <View style={styles.columns}>
        <StandColumn stand={stand} />
        <StandColumn stand={otherStand} />
      </View>
      <View style={styles.distance}>
        <IconText icon="arrow-left-right" text={`${distanceText} apart`} color="text" />
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  distance: { alignItems: 'center' },
}));
