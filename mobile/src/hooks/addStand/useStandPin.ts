import { type Bounds, type Coordinates, createBoundsAround, getBoundsCenter } from '@wayside/core';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapViewHandle, PositionResult } from '../../adapters';
import { useRequestPosition, useUserCoordinates } from '../useDevice';

const POSITION_VIEW_RADIUS_METERS = 200;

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

/** The pin of a new stand. It starts at the device's position, or in `mapBounds` without one. */
export function useStandPin(mapBounds: Bounds): StandPin {
  const lastCoordinates = useUserCoordinates();
  const requestPosition = useRequestPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const isMovedDuringRequestRef = useRef(false);
  const [positionStatus, setPositionStatus] = useState<PositionResult['status'] | 'locating'>(
    'locating',
  );
  const [pin, setPin] = useState<PinState>({
    coordinates: lastCoordinates ?? getBoundsCenter(mapBounds),
    isMovedByUser: false,
  });
  const [initialBounds] = useState(() =>
    lastCoordinates ? createBoundsAround(lastCoordinates, POSITION_VIEW_RADIUS_METERS) : mapBounds,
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
