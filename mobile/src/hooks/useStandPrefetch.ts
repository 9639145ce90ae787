import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { PREFETCH_STALE_TIME_MS, prefetchStands } from '../offline/standPrefetch';
import { getListedStands } from '../utils/plan/planSchedule';
import { useViewerId } from './useSession';
import { useTodayPlan } from './plan/useTodayPlan';
import { useCollection } from './useViewerQuery';

/** Keeps the details of planned and favorite stands cached, so that they open offline. */
export function useStandPrefetch(): void {
  const services = useServices();
  const viewerId = useViewerId();
  const { stops = [] } = useTodayPlan();
  const { data: favorites = [] } = useCollection('favorites');
  const standIds = [...new Set([...getListedStands(stops), ...favorites].map(({ id }) => id))];

  // As a query, the work repeats on reconnect and in the foreground, and a new key aborts it.
  useQuery({
    queryKey: ['standPrefetch', viewerId, standIds],
    async queryFn({ signal }) {
      await prefetchStands(services, viewerId, standIds, signal);
      return null;
    },
    enabled: standIds.length > 0,
    refetchInterval: PREFETCH_STALE_TIME_MS,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
