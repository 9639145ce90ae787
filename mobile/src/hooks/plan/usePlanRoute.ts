import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlanRoute, PlanStop } from '@wayside/core';
import { useServices } from '../../context/ServicesContext';
import { fetchPlanRoute } from '../../lib/plans';
import { getListedStands } from '../../utils/plan/planSchedule';
import { useSession } from '../useSession';

/** The drive through the listed stops. It keeps the previous totals while the next ones load. */
export function usePlanRoute(stops: PlanStop[]): UseQueryResult<PlanRoute> {
  const { apiClient } = useServices();
  const hasToken = useSession(({ token }) => token !== null);
  const standIds = getListedStands(stops).map((stand) => stand.id);
  return useQuery({
    queryKey: ['planRoute', standIds],
    queryFn: ({ signal }) => fetchPlanRoute(apiClient, standIds, signal),
    enabled: hasToken && standIds.length > 1,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
