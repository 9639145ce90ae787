import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { ExploreCamera } from '../../hooks/useExploreCamera';
import { AddStandButton } from './AddStandButton';
import { RecenterButton } from './RecenterButton';

interface MapControlsProps {
  camera: ExploreCamera;
  hasSheet: boolean;
  sheetPosition: SharedValue<number>;
}

/** The buttons at the bottom of the map, which move up with the summary sheet. */
export function MapControls({ camera, hasSheet, sheetPosition }: MapControlsProps): ReactNode {
  const mapHeight = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hasSheet ? Math.min(0, sheetPosition.get() - mapHeight.get()) : 0 }],
  }));
  return (
    <View
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => mapHeight.set(nativeEvent.layout.height)}
    >
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, animatedStyle]}>
        <RecenterButton onLocate={camera.showSurroundings} />
        <AddStandButton bounds={camera.bounds} />
      </Animated.View>
    </View>
  );
}
