import { calculateDistanceMeters, type Coordinates, type StandSummary } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useDevice';
import { useNearbyStands } from '../../hooks/useNearbyStands';
import { usePreference } from '../../hooks/usePreference';
import { removeById } from '../../offline/overlays/collections';
import type { StandReference } from '../../offline/writes';
import { formatDistance } from '../../utils/distanceText';
import { RowGroup } from '../common/RowGroup';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { LoadingIndicator } from '../common/QueryFallback';
import { RadioRow } from '../common/RadioRow';
import { getStandIcon } from './categoryIcons';

// An imported listing can be placed at its town's center, several kilometers from the stand.
const SEARCH_RADIUS_METERS = 10_000;
const PAGE_SIZE = 5;

interface NearbyStandPickerProps {
  stand: StandReference & Coordinates;
  selectedId: string | null | undefined;
  onSelect: (stand: StandSummary) => void;
}

/** The other stands closest to `stand`, as radio rows. The parent provides the scrolling. */
export function NearbyStandPicker({
  stand,
  selectedId,
  onSelect,
}: NearbyStandPickerProps): ReactNode {
  const isOnline = useIsOnline();
  const [distanceUnit] = usePreference('distanceUnit');
  const { stands, isLoading } = useNearbyStands(stand, SEARCH_RADIUS_METERS);
  const options = removeById(stands, stand.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (options.length === 0) {
    const emptyText = isOnline
      ? 'No other stands were found near this one.'
      : 'No other stands near this one are saved on this phone. Try again when you have signal.';
    return isLoading ? <LoadingIndicator /> : <Notice text={emptyText} />;
  }
  return (
    <View testID="nearby-stand-picker">
      <RowGroup>
        {options.slice(0, visibleCount).map((option) => (
          <RadioRow
            key={option.id}
            icon={getStandIcon(option)}
            label={option.name}
            description={`${formatDistance(calculateDistanceMeters(stand, option), distanceUnit)} from this stand`}
            isSelected={option.id === selectedId}
            onPress={() => onSelect(option)}
          />
        ))}
        {options.length > visibleCount && (
          <Button
            variant="text"
            label="Show more stands"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </View>
  );
}
