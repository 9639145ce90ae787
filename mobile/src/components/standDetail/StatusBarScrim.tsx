import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/themedStyles';

const HEIGHT_TO_INSET_RATIO = 1.6;

/** Fades a photo into the background color, so that the status bar over it stays readable. */
export function StatusBarScrim(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top * HEIGHT_TO_INSET_RATIO;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.35} stopColor={colors.background} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
