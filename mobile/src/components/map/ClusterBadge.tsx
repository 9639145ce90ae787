import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';

const FRAME_SIZE = 52;
const HALO_WIDTH = 4;

interface ClusterBadgeProps {
  standCount: number;
  isSelected: boolean;
}

function abbreviateCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;
}

function getDiameter(standCount: number): number {
  if (standCount < 10) {
    return 40;
  }
  return standCount < 100 ? 46 : FRAME_SIZE;
}

/** The child of a `MapMarker` whose `anchor` is `center`. Its size is fixed, as a bitmap needs. */
export function ClusterBadge({ standCount, isSelected }: ClusterBadgeProps): ReactNode {
  const styles = useStyles();
  const inset = (FRAME_SIZE - getDiameter(standCount)) / 2;
  return (
    <View style={[styles.frame, { padding: inset + HALO_WIDTH }]}>
      <View style={[styles.halo, { inset }]} />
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
  frame: { width: FRAME_SIZE, height: FRAME_SIZE },
  halo: {
    position: 'absolute',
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
