import { calculateDistanceMeters, type Coordinates } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRequestPosition, useUserCoordinates } from '../../hooks/useDevice';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useShowToast } from '../../hooks/useToast';
import { SPACING } from '../../styles/theme';
import { IconButton } from '../common/IconButton';

const MIN_CORRECTION_METERS = 200;

const FAILURE_TEXTS = {
  denied: 'Allow location for Wayside to see stands near you.',
  unavailable: 'Couldn’t find you. Check that location is turned on.',
};

/** Floats in the bottom left corner of its parent. */
export function RecenterButton({
  onLocate,
}: {
  onLocate: (coordinates: Coordinates) => void;
}): ReactNode {
  const requestPosition = useRequestPosition();
  const knownCoordinates = useUserCoordinates();
  const { openAppSettings } = useExternalLinks();
  const showToast = useShowToast();
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<void> {
    // A new position can take seconds, so the map moves to the known one first.
    if (knownCoordinates) {
      onLocate(knownCoordinates);
    }
    setIsLocating(true);
    const position = await requestPosition();
    setIsLocating(false);
    if (position.status === 'granted') {
      const { coordinates } = position;
      if (
        !knownCoordinates ||
        calculateDistanceMeters(knownCoordinates, coordinates) > MIN_CORRECTION_METERS
      ) {
        onLocate(coordinates);
      }
      return;
    }
    showToast({
      message: FAILURE_TEXTS[position.status],
      actions: [{ label: 'Settings', onPress: openAppSettings }],
    });
  }

  return (
    <IconButton
      isFloating
      icon={knownCoordinates ? 'crosshairs-gps' : 'crosshairs-question'}
      label="Show my location"
      color="accent"
      aria-busy={isLocating}
      disabled={isLocating}
      onPress={locateUser}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', left: SPACING.md, bottom: SPACING.md },
});
