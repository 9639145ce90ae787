import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 60;
const TRACK_PADDING = 4;
const THUMB_SIZE = 28;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'disabled' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target, and the switch is larger than the platform's. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const translateX = value ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              value && styles.checkedThumb,
              THUMB_TRANSITION,
              { transform: [{ translateX }] },
            ]}
          />
        </View>
      }
    />
  );
}

const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 } as const;

const useStyles = createStylesHook((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: 'white',
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
