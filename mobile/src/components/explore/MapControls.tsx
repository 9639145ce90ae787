import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { ExploreCamera } from '../../hooks/explore/useExploreCamera';
import { CONTROL_HEIGHT } from '../../styles/theme';
import { AddStandButton } from './AddStandButton';
import { RecenterButton } from './RecenterButton';

/** Keeps the buttons above the map provider's attribution in the bottom left corner. */
const ATTRIBUTION_OFFSET = 24;
export const MAP_CONTROLS_HEIGHT = ATTRIBUTION_OFFSET + CONTROL_HEIGHT;

interface MapControlsProps {
  camera: ExploreCamera;
  hasSheet: boolean;
  sheetPosition: SharedValue<number>;
}

/** The buttons at the bottom of the map, which move up with the summary sheet. */
export function MapControls({ camera, hasSheet, sheetPosition }: MapControlsProps): ReactNode {
  const frameHeight = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: hasSheet ? Math.min(0, sheetPosition.get() - frameHeight.get()) : 0 },
    ],
  }));
  return (
    <View
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, styles.frame]}
      onLayout={({ nativeEvent }) => frameHeight.set(nativeEvent.layout.height)}
    >
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, animatedStyle]}>
        <RecenterButton onLocate={camera.showSurroundings} />
        <AddStandButton bounds={camera.bounds} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { bottom: ATTRIBUTION_OFFSET } });
