import { formatUnreadBadge, isUnread } from '../../src/utils/following/feedUnread';
import { buildFeedItem } from '../support/builders';

test('counts the items that were published after feedReadAt', () => {
  const items = [1, 2, 3, 4].map((ageMinutes) => buildFeedItem({ ageMinutes }));

  expect(formatUnreadBadge(items, items[2].publishedAt)).toBe('2');
});

test('caps the badge at "9+"', () => {
  const items = Array.from({ length: 10 }, () => buildFeedItem());

  expect(formatUnreadBadge(items, null)).toBe('9+');
});

test('an update is never unread for its author', () => {
  expect(isUnread(buildFeedItem({ isAuthor: true }), null)).toBe(false);
});
