import { type GeocodeResult, getBoundsCenter } from '@wayside/core';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { getEmptyState } from '../components/explore/emptyState';
import { ExploreHeader } from '../components/explore/ExploreHeader';
import { ExploreList } from '../components/explore/ExploreList';
import { ExploreMap } from '../components/explore/ExploreMap';
import { MAP_CONTROLS_HEIGHT } from '../components/explore/MapControls';
import { MapStatus } from '../components/explore/MapStatus';
import { useAreaResults } from '../hooks/explore/useAreaResults';
import { useUserCoordinates } from '../hooks/useDevice';
import { useExploreCamera } from '../hooks/explore/useExploreCamera';
import { useMatchVisibility } from '../hooks/explore/usePinVisibility';
import { usePositionRefresh } from '../hooks/explore/usePositionRefresh';
import { useWiderSearch } from '../hooks/explore/useWiderSearch';
import { SPACING } from '../styles/theme';
import { EMPTY_FILTER } from '../utils/areaSearch';

export function ExploreScreen(): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [showsList, setShowsList] = useState(false);
  const [isEditingSearch, setIsEditingSearch] = useState(false);
  const toggleView = useCallback(() => setShowsList((isShown) => !isShown), []);

  const camera = useExploreCamera();
  const { bounds } = camera;
  const userCoordinates = useUserCoordinates();
  usePositionRefresh();

  const search = useMemo(
    () => ({ bounds, filter, origin: userCoordinates ?? getBoundsCenter(bounds) }),
    [bounds, filter, userCoordinates],
  );
  const results = useAreaResults(search);
  useMatchVisibility(camera, results, filter.query);
  const widerSearch = useWiderSearch(search, camera.showBounds);
  const emptyState = getEmptyState(results, filter, { onFilterChange: setFilter, ...widerSearch });

  function searchText(query: string): void {
    setFilter({ ...filter, query });
    camera.clearPlace();
  }

  function selectPlace(place: GeocodeResult): void {
    setFilter({ ...filter, query: '' });
    camera.showPlace(place);
  }

  return (
    <ScreenFrame toastOffset={MAP_CONTROLS_HEIGHT + SPACING.sm}>
      <ExploreMap
        camera={camera}
        results={results}
        isCovered={showsList || isEditingSearch}
        onShowList={toggleView}
      />
      <ExploreHeader
        bounds={bounds}
        appliedText={camera.place?.label ?? filter.query}
        isEditing={isEditingSearch}
        onEditingChange={setIsEditingSearch}
        onSearchText={searchText}
        onSelectPlace={selectPlace}
        filter={filter}
        onFilterChange={setFilter}
        showsList={showsList}
        onToggleView={toggleView}
      />
      {!isEditingSearch && showsList && (
        <ExploreList
          results={results}
          emptyState={emptyState}
          bounds={bounds}
          filter={filter}
          onFilterChange={setFilter}
          onShowMap={toggleView}
        />
      )}
      {!isEditingSearch && !showsList && <MapStatus results={results} emptyState={emptyState} />}
    </ScreenFrame>
  );
}
