import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useAdapters } from '../../context/ServicesContext';
import type { AreaResults } from '../../hooks/useAreaResults';
import { useUserCoordinates } from '../../hooks/useDevice';
import type { ExploreCamera } from '../../hooks/useExploreCamera';
import { useStandSelection } from '../../hooks/useStandSelection';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/themedStyles';
import { shiftAboveSheet } from '../../utils/mapBounds';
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
  const pinnedStands = useMemo(
    () => (clusters ? stands.filter((stand) => stand.isPending) : stands),
    [stands, clusters],
  );
  const { selectedStands, selectStands, clearSelection } = useStandSelection(pinnedStands);
  const [selectedStand] = selectedStands;

  const revealSelection = useEffectEvent(() => {
    const shiftedBounds = selectedStand && shiftAboveSheet(bounds, selectedStand);
    if (shiftedBounds) {
      showBounds(shiftedBounds);
    }
  });
  useEffect(() => revealSelection(), [selectedStand?.id]);

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={isCovered}>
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
