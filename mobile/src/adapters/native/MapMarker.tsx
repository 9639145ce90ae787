import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../map';
import { convertToCoordinates, convertToLatLng } from './mapGeometry';

/** Time for the UI thread to mount `children` before they are drawn to a bitmap. */
const REDRAW_DELAY_MS = 100;

export function MapMarker({
  coordinates,
  anchor,
  appearanceKey,
  accessibilityLabel,
  zIndex,
  onPress,
  onDragEnd,
  testID,
  children,
}: MapMarkerProps): ReactElement {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const [height, setHeight] = useState(0);
  const [hasBitmap, setHasBitmap] = useState(false);

  // Only Google Maps draws a bitmap. Its tracksViewChanges misses a change that causes no layout,
  // such as a new color, so each appearance is drawn explicitly.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setHasBitmap(true);
    }, REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinates)}
      // Google Maps reads anchor, as a fraction. Apple Maps reads centerOffset, in points.
      anchor={{ x: 0.5, y: anchor === 'bottom' ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: anchor === 'bottom' ? -height / 2 : 0 }}
      tracksViewChanges={!hasBitmap}
      zIndex={zIndex}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToCoordinates(nativeEvent.coordinate))}
      testID={testID}
    >
      <View
        collapsable={false}
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        onAccessibilityTap={onPress}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </Marker>
  );
}
