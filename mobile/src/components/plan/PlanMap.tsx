import { useFocusEffect } from '@react-navigation/native';
import type { PlanStop } from '@wayside/core';
import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewHandle } from '../../adapters';
import { useAdapters } from '../../context/ServicesContext';
import { layout } from '../../styles/layout';
import { RADIUS } from '../../styles/theme';
import { useTheme } from '../../styles/themedStyles';
import { calculatePlanBounds } from '../../utils/planBounds';
import { getListedStands } from '../../utils/planSchedule';
import { StopBadge } from './StopBadge';

/** `stops` must contain a listed stop. Screen readers skip the map, which repeats the list. */
export function PlanMap({ stops }: { stops: PlanStop[] }): ReactNode {
  const { MapView, MapMarker, MapPolyline } = useAdapters();
  const { colorScheme, colors } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const stands = useMemo(() => getListedStands(stops), [stops]);
  const bounds = useMemo(() => calculatePlanBounds(stands), [stands]);

  // Stops are added from another screen, while this one's native views are detached.
  useFocusEffect(useCallback(() => mapRef.current?.showBounds(bounds), [bounds]));

  return (
    <View style={styles.frame} aria-hidden>
      <MapView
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
                key={stand.id}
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
  frame: { height: 150, borderRadius: RADIUS.card, overflow: 'hidden', pointerEvents: 'none' },
});
