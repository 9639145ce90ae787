import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import type { FeedItem } from '@wayside/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { transformViewerData, type ViewerCache } from '../../offline/viewerCache';
import { isUnread } from '../../utils/following/feedUnread';
import { usePreference } from '../usePreference';

/** Unlike focus, this stays true while a stack screen covers the tabs. */
function useIsTabSelected(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}

// Each poll refetches every cached page, and the cache budget cannot evict the feed.
function dropOlderPages(cache: ViewerCache): void {
  transformViewerData(cache, 'feed', ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

/**
 * Records `items` as read while the feed is visible. Returns `feedReadAt` as it was when the user
 * selected the tab, so that the unread marks stay until they select another.
 */
export function useFeedVisit(items: FeedItem[] | undefined): string | null {
  const { getViewerCache } = useServices();
  const isFocused = useIsFocused();
  const isTabSelected = useIsTabSelected();
  const [feedReadAt, setFeedReadAt] = usePreference('feedReadAt');
  const [previousReadAt, setPreviousReadAt] = useState(feedReadAt);
  const newestUnreadAt = items?.find((item) => isUnread(item, feedReadAt))?.publishedAt;

  useEffect(() => {
    if (isFocused && newestUnreadAt !== undefined) {
      setFeedReadAt(newestUnreadAt);
    }
  }, [isFocused, newestUnreadAt, setFeedReadAt]);

  useEffect(() => {
    if (!isTabSelected) {
      setPreviousReadAt(feedReadAt);
      dropOlderPages(getViewerCache());
    }
  }, [isTabSelected, feedReadAt, getViewerCache]);

  return previousReadAt;
}
