import type { Bounds } from '@wayside/core';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapMarkerProps, MapPolylineProps, MapViewProps } from '../../../src/adapters';

/**
 * The rendered element has the visible area in `props.bounds`. It accepts
 * `fireEvent(map, 'boundsChange', bounds)` and `fireEvent.press(map, coordinates)`.
 */
export function FakeMapView({
  ref,
  initialBounds,
  onBoundsChange,
  testID = 'map',
  ...viewProps
}: MapViewProps) {
  const [bounds, setBounds] = useState(initialBounds);

  function showBounds(nextBounds: Bounds) {
    setBounds(nextBounds);
    onBoundsChange?.(nextBounds);
  }

  const reportInitialBounds = useEffectEvent(() => onBoundsChange?.(initialBounds));
  useEffect(() => {
    reportInitialBounds();
  }, []);
  useImperativeHandle(ref, () => ({ showBounds }));

  return <View {...viewProps} testID={testID} bounds={bounds} onBoundsChange={showBounds} />;
}

/** A button that also accepts `fireEvent(marker, 'dragEnd', coordinates)`. */
export function FakeMapMarker({ onPress, ...markerProps }: MapMarkerProps) {
  // The handler is always set, so that a press on a marker never reaches the map.
  return <Pressable {...markerProps} accessibilityRole="button" onPress={() => onPress?.()} />;
}

export function FakeMapPolyline(props: MapPolylineProps) {
  return <View {...props} testID="map-polyline" />;
}
