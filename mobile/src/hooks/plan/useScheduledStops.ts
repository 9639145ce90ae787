import { useIsFocused } from '@react-navigation/native';
import type { Coordinates, PlanStop } from '@wayside/core';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { type ScheduledStop, scheduleStops } from '../../utils/plan/planSchedule';
import { useNow, useUserCoordinates } from '../useDevice';

/**
 * Reads the position when the user returns to the plan and when `visitedCount` changes, provided
 * that they have allowed it elsewhere. The result is not shared: a failed read discards the plan's
 * outdated position, but must not remove the distances from other screens.
 */
function useDeparturePosition(visitedCount: number): Coordinates | null {
  const { adapters, deviceStore } = useServices();
  const [coordinates, setCoordinates] = useState(useUserCoordinates());
  const isFocused = useIsFocused();
  const canReadPosition = useStore(
    deviceStore,
    ({ isForeground, position }) =>
      isForeground && position !== null && position.status !== 'denied',
  );

  useEffect(() => {
    let isLatestRead = true;
    if (isFocused && canReadPosition) {
      void adapters.location.requestPosition().then((position) => {
        if (isLatestRead) {
          setCoordinates(position.status === 'granted' ? position.coordinates : null);
        }
      });
    }
    return () => {
      isLatestRead = false;
    };
  }, [adapters, isFocused, canReadPosition, visitedCount]);

  return coordinates;
}

/** `stops` with their estimated arrivals, which advance each minute. */
export function useScheduledStops(stops: PlanStop[]): ScheduledStop[] {
  const now = useNow();
  const position = useDeparturePosition(stops.filter((stop) => stop.visited).length);
  return useMemo(() => scheduleStops(stops, position, now), [stops, position, now]);
}
