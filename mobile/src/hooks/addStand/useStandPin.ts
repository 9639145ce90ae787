import { type Bounds, type Coordinates, createBoundsAround } from '@wayside/core';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapViewHandle, PositionResult } from '../../adapters';
import { useRequestPosition, useUserCoordinates } from '../useDevice';

const POSITION_VIEW_RADIUS_METERS = 200;
// The center of Explore's map is only a rough guess, so the map starts further out.
const MAP_CENTER_VIEW_RADIUS_METERS = 3000;

interface PinState {
  coordinates: Coordinates;
  isMovedByUser: boolean;
}

export interface StandPin extends PinState {
  mapRef: RefObject<MapViewHandle | null>;
  initialBounds: Bounds;
  isLocating: boolean;
  /** False while the pin is only a guess: neither a fresh position nor the user has placed it. */
  isPlaced: boolean;
  movePin: (coordinates: Coordinates) => void;
  /** Reads the position and moves the pin there, unless the user moves the pin in the meantime. */
  movePinToPosition: () => Promise<PositionResult>;
}

/** The pin of a new stand. It starts at the device's position, or at `mapCenter` without one. */
export function useStandPin(mapCenter: Coordinates): StandPin {
  const lastCoordinates = useUserCoordinates();
  const requestPosition = useRequestPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const isMovedDuringRequestRef = useRef(false);
  const [positionStatus, setPositionStatus] = useState<PositionResult['status'] | 'locating'>(
    'locating',
  );
  const [pin, setPin] = useState<PinState>({
    coordinates: lastCoordinates ?? mapCenter,
    isMovedByUser: false,
  });
  const [initialBounds] = useState(() =>
    createBoundsAround(
      pin.coordinates,
      lastCoordinates ? POSITION_VIEW_RADIUS_METERS : MAP_CENTER_VIEW_RADIUS_METERS,
    ),
  );

  function movePin(coordinates: Coordinates): void {
    isMovedDuringRequestRef.current = true;
    setPin({ coordinates, isMovedByUser: true });
  }

  async function movePinToPosition(): Promise<PositionResult> {
    isMovedDuringRequestRef.current = false;
    setPositionStatus('locating');
    const position = await requestPosition();
    setPositionStatus(position.status);
    if (position.status === 'granted' && !isMovedDuringRequestRef.current) {
      const { coordinates } = position;
      setPin({ coordinates, isMovedByUser: false });
      mapRef.current?.showBounds(createBoundsAround(coordinates, POSITION_VIEW_RADIUS_METERS));
    }
    return position;
  }

  // The last position can predate the drive to the stand.
  const refreshPosition = useEffectEvent(movePinToPosition);
  useEffect(() => {
    void refreshPosition();
  }, []);

  const isLocating = positionStatus === 'locating';
  const isPlaced = positionStatus === 'granted' || pin.isMovedByUser;
  return { ...pin, mapRef, initialBounds, isLocating, isPlaced, movePin, movePinToPosition };
}
