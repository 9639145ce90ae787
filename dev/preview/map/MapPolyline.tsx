import L from 'leaflet';
import { useMemo } from 'react';
import type { MapPolylineProps } from '../../../mobile/src/adapters';
import { useLayer } from './leafletMap';

// The shadow pane lies between the base map and the markers.
const LINE_OPTIONS = { pane: 'shadowPane', weight: 3, dashArray: '6 7', interactive: false };

export function MapPolyline({ points, color }: MapPolylineProps): null {
  useLayer(useMemo(() => L.polyline(points, { ...LINE_OPTIONS, color }), [points, color]));
  return null;
}
