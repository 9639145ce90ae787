import type { FeedItem } from '@wayside/core';

const MAX_BADGE_COUNT = 9;

/** The API's timestamps have a fixed width, so they compare as strings. */
export function isUnread(item: FeedItem, feedReadAt: string | null): boolean {
  return !item.isAuthor && (feedReadAt === null || item.publishedAt > feedReadAt);
}

/** Returns the text of the Following tab's badge, or undefined when nothing is unread. */
export function formatUnreadBadge(
  items: FeedItem[],
  feedReadAt: string | null,
): string | undefined {
  const unreadCount = items.filter((item) => isUnread(item, feedReadAt)).length;
  if (unreadCount === 0) {
    return undefined;
  }
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}
