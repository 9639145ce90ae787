import type { UseQueryResult } from '@tanstack/react-query';
import type { StandDetail } from '@wayside/core';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getCachedStands } from '../../offline/cachedStands';
import { createPlaceholderDetail } from '../../utils/standDetail/standPlaceholder';
import { useStandDetail } from '../useStandDetail';
import { useUnsentWriteOverlay } from '../useViewerQuery';

interface DisplayedStand {
  query: UseQueryResult<StandDetail | null>;
  /** Null when the stand is no longer listed, and undefined while nothing is known about it. */
  stand: StandDetail | null | undefined;
}

/** The stand's detail, or its cached summary until `query` has data. */
export function useDisplayedStand(standId: string): DisplayedStand {
  const { getViewerCache } = useServices();
  const query = useStandDetail(standId);
  const applyUnsentWrites = useUnsentWriteOverlay('stand');
  const placeholder = useMemo(() => {
    const summary = getCachedStands(getViewerCache()).find(({ id }) => id === standId);
    return summary && applyUnsentWrites(createPlaceholderDetail(summary));
  }, [getViewerCache, standId, applyUnsentWrites]);
  return { query, stand: query.data === undefined ? placeholder : query.data };
}
