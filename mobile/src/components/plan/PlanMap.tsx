import { useFocusEffect } from '@react-navigation/native';
import type { PlanStop } from '@wayside/core';
import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewHandle } from '../../adapters';
import { useAdapters } from '../../context/ServicesContext';
import { layout } from '../../styles/layout';
import { RADIUS } from '../../styles/theme';
import { useTheme } from '../../styles/themedStyles';
import { createEnclosingBounds } from '../../utils/mapBounds';
import { getListedStands } from '../../utils/plan/planSchedule';
import { StopBadge } from './StopBadge';

/** Leaves room for the markers at the edges. */
const BOUNDS_OPTIONS = { latScale: 1.5, lngScale: 1.3, minSpanDegrees: 0.02 };
const MAP_HEIGHTS = { compact: 170, tall: 230 };
/** The markers of more stands than this overlap on the compact map. */
const MAX_COMPACT_STAND_COUNT = 7;

/** Screen readers skip the map, which repeats the list. */
export function PlanMap({ stops }: { stops: PlanStop[] }): ReactNode {
  const { MapView, MapMarker, MapPolyline } = useAdapters();
  const { colorScheme, colors } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const stands = useMemo(() => getListedStands(stops), [stops]);
  const bounds = useMemo(
    () => stands[0] && createEnclosingBounds(stands[0], stands, BOUNDS_OPTIONS),
    [stands],
  );
  const height = stands.length > MAX_COMPACT_STAND_COUNT ? MAP_HEIGHTS.tall : MAP_HEIGHTS.compact;

  // Stops are added from another screen, while this one's native views are detached.
  useFocusEffect(useCallback(() => bounds && mapRef.current?.showBounds(bounds), [bounds]));

  if (!bounds) {
    return null;
  }
  return (
    <View style={[styles.frame, { height }]} aria-hidden>
      <MapView
        // A new map fits its bounds after layout; showBounds could still use the old height.
        key={height}
        ref={mapRef}
        initialBounds={bounds}
        colorScheme={colorScheme}
        isInteractive={false}
        style={layout.fill}
        testID="plan-map"
      >
        {stands.length > 1 && <MapPolyline points={stands} color={colors.accent} />}
        {stops.map(
          ({ stand, visited }, index) =>
            stand && (
              <MapMarker
                // Android reads zIndex only when a marker mounts.
                key={`${stand.id}:${index}:${visited}`}
                coordinates={stand}
                anchor="center"
                appearanceKey={`${index}:${visited}:${colorScheme}`}
                accessibilityLabel={`Stop ${index + 1}: ${stand.name}`}
                zIndex={visited ? 0 : stops.length - index}
                testID="plan-marker"
              >
                <StopBadge index={index} isVisited={visited} />
              </MapMarker>
            ),
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // A swipe that starts on the map scrolls the plan.
  frame: { borderRadius: RADIUS.card, overflow: 'hidden', pointerEvents: 'none' },
});
