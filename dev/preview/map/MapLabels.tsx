import L from 'leaflet';
import { useEffect, useState } from 'react';
import { TOWNS } from '../../seed/towns';
import { GEOGRAPHY } from './geography';
import { useLayer, useLeafletMap } from './leafletMap';

interface Label {
  name: string;
  position: L.LatLngLiteral;
}

function listAreaLabels(areas: typeof GEOGRAPHY.states, suffix = ''): Label[] {
  return areas.features.map((area) => ({
    name: area.properties.name + suffix,
    position: L.geoJSON(area).getBounds().getCenter(),
  }));
}

const LABEL_GROUPS = [
  { minZoom: 4.5, maxZoom: 8, labels: listAreaLabels(GEOGRAPHY.states) },
  { minZoom: 8, maxZoom: 10, labels: listAreaLabels(GEOGRAPHY.counties, ' Co.') },
  {
    minZoom: 10,
    maxZoom: Infinity,
    labels: Object.entries(TOWNS).map(([name, position]) => ({ name, position })),
  },
];

function findVisibleLabels(map: L.Map): Label[] {
  const zoom = map.getZoom();
  const visibleArea = map.getBounds();
  const group = LABEL_GROUPS.find(({ minZoom, maxZoom }) => minZoom <= zoom && zoom < maxZoom);
  return group?.labels.filter(({ position }) => visibleArea.contains(position)) ?? [];
}

/** The name is CSS content, so that a search for the app's text never matches a map label. */
function createLabelMarker({ name, position }: Label): L.Marker {
  const element = document.createElement('span');
  element.dataset.name = name;
  const icon = L.divIcon({ html: element, className: 'map-label', iconSize: [0, 0] });
  return L.marker(position, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
}

export function MapLabels(): null {
  const map = useLeafletMap();
  const [layer] = useState(() => L.layerGroup());
  useLayer(layer);

  useEffect(() => {
    function updateLabels(): void {
      layer.clearLayers();
      findVisibleLabels(map).forEach((label) => layer.addLayer(createLabelMarker(label)));
    }
    map.whenReady(updateLabels).on('moveend', updateLabels);
    return () => {
      map.off('moveend', updateLabels);
    };
  }, [map, layer]);

  return null;
}
