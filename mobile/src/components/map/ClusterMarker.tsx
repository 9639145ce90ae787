import type { Coordinates } from '@wayside/core';
import type { ReactNode } from 'react';
import { useAdapters } from '../../context/ServicesContext';
import { useTheme } from '../../styles/themedStyles';
import { formatCount } from '../../utils/countText';
import { ClusterBadge } from './ClusterBadge';

interface ClusterMarkerProps {
  coordinates: Coordinates;
  standCount: number;
  isSelected?: boolean;
  onPress: () => void;
}

export function ClusterMarker({
  coordinates,
  standCount,
  isSelected = false,
  onPress,
}: ClusterMarkerProps): ReactNode {
  const { MapMarker } = useAdapters();
  const { colorScheme } = useTheme();
  return (
    <MapMarker
      coordinates={coordinates}
      anchor="center"
      appearanceKey={[standCount, isSelected, colorScheme].join()}
      accessibilityLabel={formatCount(standCount, 'stand')}
      zIndex={isSelected ? 2 : 0}
      onPress={onPress}
      testID="cluster-marker"
    >
      <ClusterBadge standCount={standCount} isSelected={isSelected} />
    </MapMarker>
  );
}
