import L from 'leaflet';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../../../mobile/src/adapters';
import { convertToCoordinates, useLayer } from './leafletMap';

// Leaflet adds the offset to a z-index that it derives from the marker's y position in pixels.
const Z_INDEX_STEP = 10_000;

export function MapMarker({
  coordinates: { lat, lng },
  anchor,
  accessibilityLabel,
  zIndex = 0,
  onPress,
  onDragEnd,
  testID,
  children,
}: MapMarkerProps): ReactElement {
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker([lat, lng], {
      icon: L.divIcon({ html: container, className: '', iconSize: [0, 0] }),
      draggable: onDragEnd !== undefined,
      keyboard: false,
    }),
  );

  useLayer(marker);

  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lng, zIndex]);

  useEffect(() => {
    const handlers = {
      click: () => onPress?.(),
      dragend: () => onDragEnd?.(convertToCoordinates(marker.getLatLng())),
    };
    marker.on(handlers);
    return () => {
      marker.off(handlers);
    };
  }, [marker, onPress, onDragEnd]);

  return createPortal(
    <button
      type="button"
      className={`map-marker anchor-${anchor}`}
      aria-label={accessibilityLabel}
      data-testid={testID}
    >
      {children}
    </button>,
    container,
  );
}
