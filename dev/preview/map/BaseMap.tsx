import type { GeoJsonObject } from 'geojson';
import L from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import type { ColorScheme } from '../../../mobile/src/styles/theme';
import { GEOGRAPHY } from './geography';
import { useLayer, useLeafletMap } from './leafletMap';
import { ROADS } from './roads';

const MIN_DETAIL_ZOOM = 7;

const MAP_COLORS = {
  light: { land: '#E9F0E1', water: '#B7D9EA', border: '#BCC9B1', road: '#FFFFFF' },
  dark: { land: '#1D2724', water: '#12303F', border: '#3C4C46', road: '#35413F' },
};

function createArea(shape: GeoJsonObject, fillColor: string): L.Layer {
  return L.geoJSON(shape, {
    interactive: false,
    style: { stroke: false, fillColor, fillOpacity: 1 },
  });
}

function createLines(shape: GeoJsonObject, color: string, weight: number): L.Layer {
  return L.geoJSON(shape, { interactive: false, style: { color, weight } });
}

function createBaseLayer(colorScheme: ColorScheme, isDetailed: boolean): L.Layer {
  const { land, water, border, road } = MAP_COLORS[colorScheme];
  const layer = L.layerGroup([
    createArea(GEOGRAPHY.continent, land),
    createArea(GEOGRAPHY.nation, land),
    createArea(GEOGRAPHY.lakes, water),
    createLines(GEOGRAPHY.rivers, water, isDetailed ? 4 : 1),
    createLines(isDetailed ? GEOGRAPHY.countyBorders : GEOGRAPHY.regionBorders, border, 1),
  ]);
  return isDetailed ? layer.addLayer(createLines(ROADS, road, 4)) : layer;
}

export function BaseMap({ colorScheme }: { colorScheme: ColorScheme }): null {
  const map = useLeafletMap();
  const [isDetailed, setIsDetailed] = useState(false);

  useEffect(() => {
    const updateDetail = (): void => setIsDetailed(map.getZoom() >= MIN_DETAIL_ZOOM);
    updateDetail();
    map.on('moveend', updateDetail);
    return () => {
      map.off('moveend', updateDetail);
    };
  }, [map]);

  useLayer(useMemo(() => createBaseLayer(colorScheme, isDetailed), [colorScheme, isDetailed]));
  return null;
}
