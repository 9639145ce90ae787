import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StandDetail } from '@wayside/core';
import { useServices } from '../context/ServicesContext';
import { getStandQuery } from '../offline/viewerQueries';
import { getCheckPollInterval, getStandContent } from '../utils/checkPolling';
import { useViewerId } from './useSession';
import { useUnsentWriteOverlay } from './useViewerQuery';

/** The stand with the user's unsent writes. `data` is null when it is no longer listed. */
export function useStandDetail(standId: string): UseQueryResult<StandDetail | null> {
  return useQuery({
    ...getStandQuery(useServices(), useViewerId(), standId),
    select: useUnsentWriteOverlay('stand'),
    refetchInterval: ({ state }) =>
      getCheckPollInterval(state.data ? getStandContent(state.data) : []),
  });
}
