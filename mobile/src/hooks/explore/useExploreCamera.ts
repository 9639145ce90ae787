import {
  type Bounds,
  type Coordinates,
  createBoundsAround,
  type GeocodeResult,
  isInBounds,
} from '@wayside/core';
import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapViewHandle, PositionResult } from '../../adapters';
import { useServices } from '../../context/ServicesContext';
import { COUNTRY_BOUNDS, roundBounds } from '../../utils/mapBounds';
import { useRequestPosition } from '../useDevice';

const NEARBY_RADIUS_METERS = 6000;

export interface ExploreCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialBounds: Bounds;
  /** The visible area as of the end of the last camera move. */
  bounds: Bounds;
  handleBoundsChange: (bounds: Bounds) => void;
  handleTouch: () => void;
  showBounds: (bounds: Bounds) => void;
  showSurroundings: (center: Coordinates) => void;
  /** The last searched place, until the map leaves it. */
  place: GeocodeResult | null;
  showPlace: (place: GeocodeResult) => void;
  clearPlace: () => void;
}

/** Opens on the last viewed area, and moves to the user's position unless they moved it first. */
export function useExploreCamera(): ExploreCamera {
  const { preferencesStore } = useServices();
  const requestPosition = useRequestPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const hasMovedRef = useRef(false);
  const [initialBounds] = useState(
    () => preferencesStore.getState().lastViewedBounds ?? COUNTRY_BOUNDS,
  );
  const [bounds, setBounds] = useState(initialBounds);
  const [place, setPlace] = useState<GeocodeResult | null>(null);

  function handleBoundsChange(reportedBounds: Bounds): void {
    const visibleBounds = roundBounds(reportedBounds);
    setBounds(visibleBounds);
    setPlace((shownPlace) =>
      shownPlace && isInBounds(shownPlace, visibleBounds) ? shownPlace : null,
    );
    preferencesStore.setState({ lastViewedBounds: visibleBounds });
  }

  // A change of bounds does not identify a gesture: the map also reports its own layout changes,
  // and reports a pan only at its end.
  function handleTouch(): void {
    hasMovedRef.current = true;
  }

  const showBounds = useCallback((targetBounds: Bounds) => {
    hasMovedRef.current = true;
    mapRef.current?.showBounds(targetBounds);
  }, []);

  function showSurroundings(center: Coordinates): void {
    showBounds(createBoundsAround(center, NEARBY_RADIUS_METERS));
  }

  function showPlace(searchedPlace: GeocodeResult): void {
    setPlace(searchedPlace);
    preferencesStore.setState({ lastSearchedBounds: searchedPlace.bbox });
    showBounds(searchedPlace.bbox);
  }

  const handleFirstPosition = useEffectEvent((position: PositionResult) => {
    if (hasMovedRef.current) {
      return;
    }
    if (position.status === 'granted') {
      showSurroundings(position.coordinates);
    } else if (position.status === 'denied') {
      showBounds(preferencesStore.getState().lastSearchedBounds ?? COUNTRY_BOUNDS);
    }
  });

  useEffect(() => {
    void requestPosition().then((position) => handleFirstPosition(position));
  }, [requestPosition]);

  return {
    mapRef,
    initialBounds,
    bounds,
    handleBoundsChange,
    handleTouch,
    showBounds,
    showSurroundings,
    place,
    showPlace,
    clearPlace: () => setPlace(null),
  };
}
