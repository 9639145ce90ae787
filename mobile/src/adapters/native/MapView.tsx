import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutChangeEvent, Platform } from 'react-native';
import NativeMapView, { type MapPressEvent } from 'react-native-maps';
import type { MapViewProps } from '../map';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { convertToBounds, convertToCoordinates, convertToRegion } from './mapGeometry';

const CAMERA_ANIMATION_MS = 400;

export function MapView({
  ref,
  initialBounds,
  colorScheme,
  onBoundsChange,
  onPress,
  showsUserLocation = false,
  isInteractive = true,
  style,
  testID,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(() => convertToRegion(initialBounds));
  const pendingRegionRef = useRef(initialRegion);
  const statusRef = useRef({ isMapReady: false, hasSize: false, isCameraReady: false });

  useImperativeHandle(
    ref,
    () => ({
      showBounds(bounds) {
        if (statusRef.current.isCameraReady) {
          mapRef.current?.animateToRegion(convertToRegion(bounds), CAMERA_ANIMATION_MS);
        } else {
          pendingRegionRef.current = convertToRegion(bounds);
        }
      },
    }),
    [],
  );

  // A region event does not give the visible area: on iOS its center is not the midpoint of the
  // latitudes, and on Android its longitudeDelta is negative across the antimeridian.
  function reportBounds(): void {
    if (statusRef.current.isCameraReady && onBoundsChange) {
      mapRef.current?.getMapBoundaries().then(
        (boundingBox) => onBoundsChange(convertToBounds(boundingBox)),
        () => {
          // The native view was removed before it answered, so there is no visible area.
        },
      );
    }
  }

  // Android ignores a camera move before the map is ready, and throws while the map has no size.
  // A map that is ready before it has a size shows initialRegion at a fixed zoom level.
  function initializeCamera(): void {
    const status = statusRef.current;
    if (status.isMapReady && status.hasSize && !status.isCameraReady) {
      status.isCameraReady = true;
      mapRef.current?.animateToRegion(pendingRegionRef.current, 0);
      reportBounds();
    }
  }

  function handleMapReady(): void {
    statusRef.current.isMapReady = true;
    initializeCamera();
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    statusRef.current.hasSize = layout.width > 0 && layout.height > 0;
    initializeCamera();
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertToCoordinates(nativeEvent.coordinate));
    }
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={style}
      testID={testID}
      initialRegion={initialRegion}
      // Android reads userInterfaceStyle only at mount, so customMapStyle sets its colors instead.
      userInterfaceStyle={Platform.OS === 'android' ? 'light' : colorScheme}
      customMapStyle={Platform.OS === 'android' ? GOOGLE_MAP_STYLES[colorScheme] : undefined}
      showsUserLocation={showsUserLocation}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={handleMapReady}
      onLayout={handleLayout}
      onRegionChangeComplete={reportBounds}
      onPress={handlePress}
    >
      {children}
    </NativeMapView>
  );
}
