import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useAdapters } from '../../context/ServicesContext';
import type { AreaResults } from '../../hooks/explore/useAreaResults';
import { useUserCoordinates } from '../../hooks/useDevice';
import type { ExploreCamera } from '../../hooks/explore/useExploreCamera';
import { useSelectionVisibility } from '../../hooks/explore/usePinVisibility';
import { useStandSelection } from '../../hooks/explore/useStandSelection';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/themedStyles';
import { ClusterMarkers } from '../map/ClusterMarkers';
import { StandMarkers } from '../map/StandMarkers';
import { MapControls } from './MapControls';
import { SummarySheet } from './SummarySheet';

interface ExploreMapProps {
  camera: ExploreCamera;
  results: AreaResults;
  /** The map stays mounted under the list and the suggestions, because it defines their area. */
  isCovered: boolean;
  onShowList: () => void;
}

export function ExploreMap({ camera, results, isCovered, onShowList }: ExploreMapProps): ReactNode {
  const { bounds, showBounds } = camera;
  const { stands, clusters } = results;
  const { MapView } = useAdapters();
  const { colorScheme } = useTheme();
  const { width, height } = useWindowDimensions();
  const hasPosition = useUserCoordinates() !== null;
  const sheetPosition = useSharedValue(height);
  const viewport = useMemo(() => ({ bounds, widthPoints: width }), [bounds, width]);
  const { selectedStands, selectStands, clearSelection } = useStandSelection(stands);
  const pinnedStands = useMemo(
    () =>
      clusters
        ? stands.filter((stand) => stand.isPending || selectedStands.includes(stand))
        : stands,
    [stands, clusters, selectedStands],
  );
  const [selectedStand] = selectedStands;
  useSelectionVisibility(camera, selectedStand);

  return (
    // If aria-hidden toggled view flattening, Android would detach and recreate the map.
    <View style={StyleSheet.absoluteFill} aria-hidden={isCovered} collapsable={false}>
      <View style={layout.fill} onTouchStart={camera.handleTouch}>
        <MapView
          ref={camera.mapRef}
          initialBounds={camera.initialBounds}
          colorScheme={colorScheme}
          showsUserLocation={hasPosition}
          onBoundsChange={camera.handleBoundsChange}
          onPress={clearSelection}
          style={layout.fill}
          testID="explore-map"
        >
          {clusters && (
            <ClusterMarkers
              clusters={clusters}
              viewport={viewport}
              onShowBounds={showBounds}
              onShowList={onShowList}
            />
          )}
          <StandMarkers
            stands={pinnedStands}
            selectedStands={selectedStands}
            viewport={viewport}
            onSelect={selectStands}
            onShowBounds={showBounds}
          />
        </MapView>
      </View>
      {!isCovered && (
        <MapControls
          camera={camera}
          hasSheet={selectedStand !== undefined}
          sheetPosition={sheetPosition}
        />
      )}
      {!isCovered && selectedStand && (
        <SummarySheet
          stands={selectedStands}
          animatedPosition={sheetPosition}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}
