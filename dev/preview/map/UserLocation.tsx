import L from 'leaflet';
import { useEffect, useState } from 'react';
import { locationProvider } from '../adapters/location';
import { useLayer } from './leafletMap';

const MARKER_OPTIONS = {
  icon: L.divIcon({ className: 'map-user-location', iconSize: [18, 18] }),
  pane: 'shadowPane',
  interactive: false,
  keyboard: false,
};

export function UserLocation(): null {
  const [layer] = useState(() => L.layerGroup());
  useLayer(layer);

  useEffect(() => {
    void locationProvider.requestPosition().then((position) => {
      if (position.status === 'granted') {
        layer.addLayer(L.marker(position.coordinates, MARKER_OPTIONS));
      }
    });
  }, [layer]);

  return null;
}
