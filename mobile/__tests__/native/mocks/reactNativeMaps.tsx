import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const mapMethods = { animateToRegion: jest.fn(), getMapBoundaries: jest.fn() };
export const markerMethods = { redraw: jest.fn() };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapMethods);
  return <View {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => markerMethods);
  return <View {...props} />;
}

export function Polyline(props) {
  return <View testID="polyline" {...props} />;
}
