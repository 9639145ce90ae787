import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/themedStyles';
import { Icon, type IconName } from '../common/Icon';

// A native marker is a bitmap of its view's bounds, so both states are drawn inside one frame.
const FRAME_WIDTH = 48;
const FRAME_HEIGHT = 58;
// Each path is a circle with two tangents that meet at the bottom center of the frame.
const DEFAULT_PATH = 'M24 56.5 11.98 44.48a17 17 0 1 1 24.04 0Z';
const SELECTED_PATH = 'M24 56.5 8.09 40.59a22.5 22.5 0 1 1 31.82 0Z';

interface MapPinProps {
  icon: IconName;
  isSelected?: boolean;
}

/** The child of a `MapMarker` whose `anchor` is `bottom`. */
export function MapPin({ icon, isSelected = false }: MapPinProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <Svg width={FRAME_WIDTH} height={FRAME_HEIGHT}>
        <Path
          d={isSelected ? SELECTED_PATH : DEFAULT_PATH}
          fill={isSelected ? colors.primary : colors.background}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon name={icon} size={isSelected ? 26 : 20} color={isSelected ? 'onPrimary' : 'accent'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: FRAME_WIDTH, height: FRAME_HEIGHT },
  icon: {
    position: 'absolute',
    top: 9,
    width: FRAME_WIDTH,
    height: FRAME_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIcon: { top: 1 },
});
