import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const BADGE_SIZE = 30;

interface StopBadgeProps {
  index: number;
  isVisited: boolean;
}

/** A stop's number, or a check mark once it is visited. */
export function StopBadge({ index, isVisited }: StopBadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isVisited && styles.visited]}>
      {isVisited ? (
        <Icon name="check" size={18} color="onAccent" />
      ) : (
        <AppText
          variant="secondary"
          color="accent"
          maxFontSizeMultiplier={1.2}
          style={styles.number}
        >
          {index + 1}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  visited: { backgroundColor: colors.accent },
  number: { fontWeight: '600' },
}));
