import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';

interface ClusterBadgeProps {
  standCount: number;
  isSelected: boolean;
}

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;
}

/** The child of a `MapMarker` whose `anchor` is `center`. Its size is fixed, as a bitmap needs. */
export function ClusterBadge({ standCount, isSelected }: ClusterBadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.halo} />
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        <AppText
          variant="secondary"
          color={isSelected ? 'onPrimary' : 'onAccent'}
          allowFontScaling={false}
          style={styles.count}
        >
          {abbreviateCount(standCount)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { width: 46, height: 46, padding: 4 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    opacity: 0.25,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  selectedDisc: { borderWidth: 2, borderColor: colors.text, backgroundColor: colors.primary },
  count: { fontWeight: '700' },
}));
