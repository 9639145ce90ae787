import type { Coordinates } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/ServicesContext';
import { useTheme } from '../../styles/themedStyles';
import type { IconName } from '../common/Icon';
import { PendingTag } from '../stand/StandFacts';
import { MapPin } from './MapPin';

// The props are primitives, so that a new response for the same stand renders nothing.
interface StandMarkerProps extends Coordinates {
  standId: string;
  name: string;
  icon: IconName;
  isPending: boolean;
  isSelected: boolean;
  onSelect: (standIds: string[]) => void;
}

export const StandMarker = memo((props: StandMarkerProps): ReactNode => {
  const { standId, name, lat, lng, icon, isPending, isSelected, onSelect } = props;
  const { MapMarker } = useAdapters();
  const { colorScheme } = useTheme();
  return (
    <MapMarker
      coordinates={{ lat, lng }}
      anchor="bottom"
      appearanceKey={[icon, isPending, isSelected, colorScheme].join()}
      accessibilityLabel={isPending ? `${name}, pending` : name}
      zIndex={isSelected ? 2 : 1}
      onPress={() => onSelect([standId])}
      testID="stand-marker"
    >
      <View style={styles.marker}>
        {isPending && <PendingTag />}
        <MapPin icon={icon} isSelected={isSelected} />
      </View>
    </MapMarker>
  );
});

const styles = StyleSheet.create({ marker: { alignItems: 'center' } });
