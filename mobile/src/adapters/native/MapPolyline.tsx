import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { MapPolylineProps } from '../map';
import { convertToLatLng } from './mapGeometry';

const STROKE_WIDTH = 3;
const DASH_LENGTH = 8;
const GAP_LENGTH = 6;

export function MapPolyline({ points, color }: MapPolylineProps): ReactElement {
  // Android reads lineDashPattern in pixels, and iOS in points.
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <Polyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={STROKE_WIDTH}
      lineDashPattern={[DASH_LENGTH * scale, GAP_LENGTH * scale]}
      // With the default round cap, Android draws dots instead of dashes.
      lineCap="butt"
    />
  );
}
