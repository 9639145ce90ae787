import { type Bounds, createBoundsAround, type StandCluster } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { sumStandCounts } from '../../utils/areaSearch';
import { createEnclosingBounds, getBoundsCorners, isAtClosestZoom } from '../../utils/mapBounds';
import { groupMarkers, type MarkerGroup, type Viewport } from '../../utils/explore/markerGroups';
import { ClusterMarker } from './ClusterMarker';

const CLUSTER_SPACING_POINTS = 54;
const SINGLE_STAND_RADIUS_METERS = 3000;

interface ClusterMarkersProps {
  clusters: StandCluster[];
  viewport: Viewport;
  onShowBounds: (bounds: Bounds) => void;
  /** Called instead of `onShowBounds` when the map cannot zoom in any further. */
  onShowList: () => void;
}

function getGroupBounds(group: MarkerGroup<StandCluster>): Bounds {
  const [anchor] = group;
  if (sumStandCounts(group) === 1) {
    return createBoundsAround(anchor, SINGLE_STAND_RADIUS_METERS);
  }
  const corners = group.flatMap((cluster) => getBoundsCorners(cluster.bbox));
  // A cluster's bbox is a grid cell, which already extends beyond its stands.
  return createEnclosingBounds(anchor, corners, { latScale: 1.2, lngScale: 1.1 });
}

/** The server's clusters. Those of neighboring cells are combined where they would overlap. */
export const ClusterMarkers = memo(
  ({ clusters, viewport, onShowBounds, onShowList }: ClusterMarkersProps): ReactNode => {
    function handlePress(group: MarkerGroup<StandCluster>): void {
      if (isAtClosestZoom(viewport.bounds)) {
        onShowList();
      } else {
        onShowBounds(getGroupBounds(group));
      }
    }

    const largestFirst = [...clusters].sort((a, b) => b.standCount - a.standCount);
    return groupMarkers(largestFirst, viewport, CLUSTER_SPACING_POINTS).map((group) => (
      <ClusterMarker
        key={group[0].bbox.join()}
        coordinates={group[0]}
        standCount={sumStandCounts(group)}
        onPress={() => handlePress(group)}
      />
    ));
  },
);
