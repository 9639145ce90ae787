import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StandCluster } from '@wayside/core';
import { useServices } from '../../context/ServicesContext';
import { type AreaSearch, fetchClusters } from '../../lib/standSearch';

export function useClusters(
  { bounds, filter }: AreaSearch,
  { enabled }: { enabled: boolean },
): UseQueryResult<StandCluster[]> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: ['clusters', bounds, filter],
    queryFn: ({ signal }) => fetchClusters(apiClient, { bounds, filter }, signal),
    enabled,
    gcTime: 0,
  });
}
