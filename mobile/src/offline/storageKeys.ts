export const QUERY_CACHE_KEY = 'query-cache';

export function getQueueKey(userId: string): string {
  return `write-queue:${userId}`;
}
