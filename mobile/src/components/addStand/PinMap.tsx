import type { StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../context/ServicesContext';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { StandPin } from '../../hooks/addStand/useStandPin';
import { useShowToast } from '../../hooks/useToast';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { MapPin } from '../map/MapPin';
import { getStandIcon } from '../stand/categoryIcons';

interface PinMapProps {
  pin: StandPin;
  nearbyStands: StandSummary[];
}

export function PinMap({ pin, nearbyStands }: PinMapProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { MapView, MapMarker } = useAdapters();
  const { openAppSettings } = useExternalLinks();
  const showToast = useShowToast();

  async function handleLocatePress(): Promise<void> {
    const { status } = await pin.movePinToPosition();
    if (status !== 'granted') {
      showToast({
        message: 'Turn on location for Wayside, or place the pin yourself.',
        actions: [{ label: 'Settings', onPress: openAppSettings }],
      });
    }
  }

  return (
    <View style={layout.column}>
      <View style={styles.frame}>
        <MapView
          ref={pin.mapRef}
          initialBounds={pin.initialBounds}
          colorScheme={colorScheme}
          onPress={pin.movePin}
          style={layout.fill}
          testID="pin-map"
        >
          {nearbyStands.map((stand) => (
            <MapMarker
              key={stand.id}
              coordinates={stand}
              anchor="bottom"
              appearanceKey={colorScheme}
              accessibilityLabel={`${stand.name}, already listed`}
            >
              <MapPin icon={getStandIcon(stand)} />
            </MapMarker>
          ))}
          <MapMarker
            coordinates={pin.coordinates}
            anchor="bottom"
            appearanceKey={colorScheme}
            accessibilityLabel="Pin of the new stand"
            zIndex={1}
            onDragEnd={pin.movePin}
            testID="new-stand-pin"
          >
            <MapPin icon="plus" isSelected />
          </MapMarker>
        </MapView>
        <IconButton
          icon="crosshairs-gps"
          color="accent"
          label="Move the pin to my location"
          isFloating
          disabled={pin.isLocating}
          onPress={handleLocatePress}
          style={styles.locateButton}
        />
      </View>
      {!pin.isPlaced && !pin.isLocating ? (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          text="Your location isn’t available. Zoom in and tap where the stand is."
        />
      ) : (
        <AppText variant="metadata">Tap the map, or hold and drag the pin, to move it.</AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: 220,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  locateButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
