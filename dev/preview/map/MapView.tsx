import 'leaflet/dist/leaflet.css';
import './map.css';
import type { Bounds } from '@wayside/core';
import type L from 'leaflet';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../../mobile/src/adapters';
import { BaseMap } from './BaseMap';
import {
  convertToCoordinates,
  createLeafletMap,
  fitBounds,
  getVisibleBounds,
  LeafletMapContext,
} from './leafletMap';
import { MapLabels } from './MapLabels';
import { UserLocation } from './UserLocation';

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
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map | null>(null);
  const pendingBoundsRef = useRef<Bounds | null>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  // A map on a hidden screen has no size, so its camera is updated when it becomes visible.
  function updateCamera(target: L.Map): void {
    const { clientWidth, clientHeight } = target.getContainer();
    if (clientWidth === 0 || clientHeight === 0) {
      return;
    }
    target.invalidateSize();
    const pendingBounds = pendingBoundsRef.current;
    pendingBoundsRef.current = null;
    if (pendingBounds) {
      fitBounds(target, pendingBounds);
    }
  }

  function showBounds(bounds: Bounds): void {
    pendingBoundsRef.current = bounds;
    if (mapRef.current) {
      updateCamera(mapRef.current);
    }
  }

  useImperativeHandle(ref, () => ({ showBounds }));

  const handleCreate = useEffectEvent((target: L.Map) => {
    pendingBoundsRef.current ??= initialBounds;
    mapRef.current = target;
    setMap(target);
  });
  const handleResize = useEffectEvent(updateCamera);
  const handleMoveEnd = useEffectEvent((target: L.Map) =>
    onBoundsChange?.(getVisibleBounds(target)),
  );
  const handleClick = useEffectEvent((point: L.LatLng) => onPress?.(convertToCoordinates(point)));

  useEffect(() => {
    if (containerRef.current === null) {
      return;
    }
    const createdMap = createLeafletMap(containerRef.current, isInteractive);
    createdMap.on('moveend', () => handleMoveEnd(createdMap));
    createdMap.on('click', (event) => handleClick(event.latlng));
    const resizeObserver = new ResizeObserver(() => handleResize(createdMap));
    resizeObserver.observe(containerRef.current);
    handleCreate(createdMap);

    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, [isInteractive]);

  return (
    <View style={style} testID={testID}>
      <div ref={containerRef} className="map" style={{ colorScheme }} />
      {map && (
        <LeafletMapContext value={map}>
          <BaseMap colorScheme={colorScheme} />
          <MapLabels />
          {showsUserLocation && <UserLocation />}
          {children}
        </LeafletMapContext>
      )}
    </View>
  );
}
