import type { StandSummary } from '@wayside/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isUnderHeader, isUnderSheet, shiftIntoView } from '../../utils/mapBounds';
import type { AreaResults } from './useAreaResults';
import type { ExploreCamera } from './useExploreCamera';

/** Pans the map when the summary sheet or the header would cover a newly selected stand. */
export function useSelectionVisibility(
  camera: ExploreCamera,
  stand: StandSummary | undefined,
): void {
  const handleSelection = useEffectEvent(() => {
    const { bounds, showBounds } = camera;
    if (stand && (isUnderSheet(bounds, stand) || isUnderHeader(bounds, stand))) {
      showBounds(shiftIntoView(bounds, stand));
    }
  });
  useEffect(() => handleSelection(), [stand?.id]);
}

/** Pans the map when the header would cover every match of a new search text. */
export function useMatchVisibility(
  camera: ExploreCamera,
  { status, stands }: AreaResults,
  query: string,
): void {
  const handledQueryRef = useRef(query);
  const handleMatches = useEffectEvent(() => {
    const { bounds, showBounds } = camera;
    if (query !== '' && stands[0] && stands.every((stand) => isUnderHeader(bounds, stand))) {
      showBounds(shiftIntoView(bounds, stands[0]));
    }
  });
  useEffect(() => {
    if (status !== 'loading' && query !== handledQueryRef.current) {
      handledQueryRef.current = query;
      handleMatches();
    }
  }, [status, query]);
}
