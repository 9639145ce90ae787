import { createBoundsAround, type ModerationStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/ServicesContext';
import { layout } from '../../styles/layout';
import { RADIUS } from '../../styles/theme';
import { useTheme } from '../../styles/themedStyles';
import { MapPin } from '../map/MapPin';

// Includes the shore for a pin that the land check held.
const VISIBLE_RADIUS_METERS = 1500;

export function StandLocationMap({ stand }: { stand: ModerationStand }): ReactNode {
  const { MapView, MapMarker } = useAdapters();
  const { colorScheme } = useTheme();
  return (
    <View style={styles.frame}>
      <MapView
        // A merge replaces the stand, and `initialBounds` applies only at mount.
        key={stand.id}
        initialBounds={createBoundsAround(stand, VISIBLE_RADIUS_METERS)}
        colorScheme={colorScheme}
        isInteractive={false}
        style={layout.fill}
      >
        <MapMarker
          coordinates={stand}
          anchor="bottom"
          appearanceKey={colorScheme}
          accessibilityLabel={`Location of ${stand.name}`}
        >
          <MapPin icon="storefront-outline" isSelected />
        </MapMarker>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // A swipe that starts on the map scrolls the screen.
  frame: { height: 150, borderRadius: RADIUS.card, overflow: 'hidden', pointerEvents: 'none' },
});
