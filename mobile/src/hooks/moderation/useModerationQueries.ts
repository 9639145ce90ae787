import {
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ModerationCounts, ModerationStand } from '@wayside/core';
import { useServices } from '../../context/ServicesContext';
import {
  fetchModerationStand,
  fetchQueueCounts,
  fetchQueuePage,
  type QueueItems,
  type QueueName,
} from '../../lib/moderation';
import { CURSOR_PAGING, type PagedData } from '../../offline/pagedData';
import { MODERATION_KEY } from '../../offline/queryKeys';
import { shareItemsById } from '../../utils/moderation/itemSharing';

export function getModerationQueueKey(name: QueueName): QueryKey {
  return [...MODERATION_KEY, 'queue', name];
}

export function useModerationCounts(): UseQueryResult<ModerationCounts> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...MODERATION_KEY, 'counts'],
    queryFn: ({ signal }) => fetchQueueCounts(apiClient, signal),
  });
}

export function useModerationQueue<Name extends QueueName>(
  name: Name,
): UseInfiniteQueryResult<PagedData<QueueItems[Name]>> {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: getModerationQueueKey(name),
    queryFn: ({ pageParam, signal }) => fetchQueuePage(apiClient, name, pageParam, signal),
    structuralSharing: shareItemsById,
  });
}

export function useModerationStand(standId: string): UseQueryResult<ModerationStand> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...MODERATION_KEY, 'stand', standId],
    queryFn: ({ signal }) => fetchModerationStand(apiClient, standId, signal),
  });
}
