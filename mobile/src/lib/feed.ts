import type { FeedItem, Page } from '@wayside/core';
import type { ApiClient } from './apiClient';

const FEED_PAGE_SIZE = 30;

export function fetchFeedPage(
  apiClient: ApiClient,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<Page<FeedItem>> {
  return apiClient.sendRequest({ path: '/feed', query: { limit: FEED_PAGE_SIZE, cursor }, signal });
}
