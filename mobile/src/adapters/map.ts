import type { Bounds, Coordinates } from '@wayside/core';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapViewHandle {
  /** Animates the camera so that all of `bounds` is visible. */
  showBounds: (bounds: Bounds) => void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialBounds: Bounds;
  colorScheme: 'light' | 'dark';
  /** Called with the visible area once the map is ready and after each camera move. */
  onBoundsChange?: (bounds: Bounds) => void;
  /** Called for a tap on the map itself, not for a tap on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  showsUserLocation?: boolean;
  /** False disables panning and zooming. Defaults to true. */
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** `MapMarker` and `MapPolyline` elements, or components that render them. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  /** The point of `children` that is placed at `coordinates`. */
  anchor: 'center' | 'bottom';
  /** Native maps draw `children` as a bitmap, and draw it again only when this value changes. */
  appearanceKey: string;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
  testID?: string;
  children: ReactElement;
}

/** A dashed line. */
export interface MapPolylineProps {
  points: Coordinates[];
  color: string;
}
