import { useIsFocused } from '@react-navigation/native';
import type { PlanStop } from '@wayside/core';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { type ScheduledStop, scheduleStops } from '../utils/planSchedule';
import { useNow, useRequestPosition, useUserCoordinates } from './useDevice';

/**
 * `stops` with their estimated arrivals. The position is read once when the user returns to the
 * plan or marks a stop visited; it is never watched, and never requested first from here.
 */
export function useScheduledStops(stops: PlanStop[]): ScheduledStop[] {
  const now = useNow();
  const userPosition = useUserCoordinates();
  const requestPosition = useRequestPosition();
  const isFocused = useIsFocused();
  const canReadPosition = useStore(
    useServices().deviceStore,
    ({ isForeground, position }) =>
      isForeground && position !== null && position.status !== 'denied',
  );
  const visitedCount = stops.filter((stop) => stop.visited).length;

  useEffect(() => {
    if (isFocused && canReadPosition) {
      void requestPosition();
    }
  }, [isFocused, canReadPosition, visitedCount, requestPosition]);

  return useMemo(() => scheduleStops(stops, userPosition, now), [stops, userPosition, now]);
}
