import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { FeedItem } from '@wayside/core';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { fetchFeedPage } from '../../lib/feed';
import { CURSOR_PAGING, getPagedItems, type PagedData } from '../../offline/pagedData';
import { getViewerKey } from '../../offline/queryKeys';
import { formatUnreadBadge } from '../../utils/following/feedUnread';
import { usePreference } from '../usePreference';
import { useSession, useViewerId } from '../useSession';
import { useUnsentWriteOverlay } from '../useViewerQuery';

export const FEED_POLL_INTERVAL_MS = 60_000;

/** The loaded updates of followed stands, with the user's unsent writes. It is idle for a guest. */
export function useFeed(
  options: { refetchInterval?: number } = {},
): UseInfiniteQueryResult<FeedItem[]> {
  const { apiClient } = useServices();
  const applyUnsentWrites = useUnsentWriteOverlay('feed');
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...options,
    queryKey: getViewerKey(useViewerId(), 'feed'),
    queryFn: ({ pageParam, signal }) => fetchFeedPage(apiClient, pageParam, signal),
    enabled: useSession(({ token }) => token !== null),
    select: useCallback(
      (feed: PagedData<FeedItem>) => getPagedItems(applyUnsentWrites(feed)),
      [applyUnsentWrites],
    ),
  });
}

/** The text of the Following tab's badge. It polls the feed while the app is in the foreground. */
export function useUnreadBadge(): string | undefined {
  const { data: items = [] } = useFeed({ refetchInterval: FEED_POLL_INTERVAL_MS });
  const [feedReadAt] = usePreference('feedReadAt');
  return formatUnreadBadge(items, feedReadAt);
}
