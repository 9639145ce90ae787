import { type Bounds, type Coordinates, wrapLongitude } from '@wayside/core';
import L from 'leaflet';
import { createContext, use, useEffect } from 'react';

export const LeafletMapContext = createContext<L.Map | null>(null);

export function useLeafletMap(): L.Map {
  const map = use(LeafletMapContext);
  if (map === null) {
    throw new Error('useLeafletMap must be called inside a MapView');
  }
  return map;
}

/** Keeps `layer` on the enclosing map while the component is mounted. */
export function useLayer(layer: L.Layer): void {
  const map = useLeafletMap();
  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}

export function convertToCoordinates({ lat, lng }: L.LatLng): Coordinates {
  return { lat, lng: wrapLongitude(lng) };
}

export function getVisibleBounds(map: L.Map): Bounds {
  const area = map.getBounds();
  const spansWorld = area.getEast() - area.getWest() >= 360;
  const west = spansWorld ? -180 : wrapLongitude(area.getWest());
  const east = spansWorld ? 180 : wrapLongitude(area.getEast());
  return [west, area.getSouth(), east, area.getNorth()];
}

export function fitBounds(map: L.Map, [west, south, east, north]: Bounds): void {
  const unwrappedWest = west > east ? west - 360 : west;
  map.fitBounds(L.latLngBounds([south, unwrappedWest], [north, east]), { animate: false });
}

export function createLeafletMap(container: HTMLElement, isInteractive: boolean): L.Map {
  return L.map(container, {
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    zoomAnimation: false,
    trackResize: false,
    zoomSnap: 0,
    minZoom: 1,
    maxZoom: 19,
    renderer: L.canvas({ padding: 0.5 }),
    dragging: isInteractive,
    doubleClickZoom: isInteractive,
    keyboard: isInteractive,
    scrollWheelZoom: isInteractive,
    touchZoom: isInteractive,
  });
}
