import { type Bounds, calculateDistanceMeters } from '@wayside/core';
import { memo, type ReactNode, useMemo } from 'react';
import type { AreaStand } from '../../hooks/explore/useAreaResults';
import { createEnclosingBounds } from '../../utils/mapBounds';
import { groupMarkers, type MarkerGroup, type Viewport } from '../../utils/explore/markerGroups';
import { getStandIcon } from '../stand/categoryIcons';
import { ClusterMarker } from './ClusterMarker';
import { StandMarker } from './StandMarker';

const PIN_SPACING_POINTS = 48;
/** Stands that are closer than this still share a marker at the closest zoom level. */
const MIN_SEPARABLE_METERS = 30;

interface MarkerHandlers {
  onSelect: (standIds: string[]) => void;
  onShowBounds: (bounds: Bounds) => void;
}

interface GroupMarkerProps extends MarkerHandlers {
  group: MarkerGroup<AreaStand>;
  isSelected: boolean;
}

interface StandMarkersProps extends MarkerHandlers {
  stands: AreaStand[];
  selectedStands: AreaStand[];
  viewport: Viewport;
}

const GroupMarker = memo(
  ({ group, isSelected, onSelect, onShowBounds }: GroupMarkerProps): ReactNode => {
    const [anchor] = group;

    function handleGroupPress(): void {
      if (group.every((stand) => calculateDistanceMeters(anchor, stand) < MIN_SEPARABLE_METERS)) {
        onSelect(group.map((stand) => stand.id));
      } else {
        onShowBounds(createEnclosingBounds(anchor, group));
      }
    }

    return group.length > 1 ? (
      <ClusterMarker
        coordinates={anchor}
        standCount={group.length}
        isSelected={isSelected}
        onPress={handleGroupPress}
      />
    ) : (
      <StandMarker
        standId={anchor.id}
        name={anchor.name}
        lat={anchor.lat}
        lng={anchor.lng}
        icon={getStandIcon(anchor)}
        isPending={anchor.isPending ?? false}
        isSelected={isSelected}
        onSelect={onSelect}
      />
    );
  },
);

/** A pin for each stand, or one count for stands whose pins would overlap. */
export function StandMarkers({
  stands,
  selectedStands,
  viewport,
  ...handlers
}: StandMarkersProps): ReactNode {
  const groups = useMemo(() => {
    // Unlike the order by distance, the order by id gives the same groups after a pan.
    const orderedStands = [...stands].sort((a, b) => (a.id < b.id ? -1 : 1));
    return groupMarkers(orderedStands, viewport, PIN_SPACING_POINTS);
  }, [stands, viewport]);

  return groups.map((group) => (
    <GroupMarker
      key={group[0].id}
      group={group}
      isSelected={selectedStands.some((stand) => group.includes(stand))}
      {...handlers}
    />
  ));
}
