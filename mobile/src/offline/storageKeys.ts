export const QUERY_CACHE_KEY = 'query-cache';

export function getQueueKey(userId: string): string {
  return `write-queue:${userId}`;
}

export function getUnreadableQueueKey(userId: string): string {
  return `${getQueueKey(userId)}:unreadable`;
}
