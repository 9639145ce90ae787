import { screen, within } from '@testing-library/react-native';
import { FEED_POLL_INTERVAL_MS } from '../../src/hooks/following/useFeed';
import {
  buildFeedItem,
  buildPage,
  buildPhoto,
  buildStand,
  buildStandDetail,
  buildUser,
} from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import {
  pressButton,
  pressByTestId,
  pullToRefresh,
  returnToForeground,
  scrollToEnd,
  setOnline,
} from '../support/interactions';
import { renderScreen, restartOffline } from '../support/renderScreen';

function renderFeed(items, { screenName = 'Following', follows = [], olderItems = [] } = {}) {
  const api = createFakeApi();
  const firstPage = buildPage(items, olderItems.length > 0 ? 'older' : null);
  api.setResponse('GET /feed', ({ query }) => (query.cursor ? buildPage(olderItems) : firstPage));
  api.setResponse('GET /follows', buildPage(follows));
  return renderScreen(screenName, { api, user: buildUser() });
}

function publishUpdate(api, olderItems = []) {
  const item = buildFeedItem({ text: 'Corn is in.', ageMinutes: 0 });
  api.setResponse('GET /feed', buildPage([item, ...olderItems]));
}

test('offers sign-in to a guest without requesting the feed', async () => {
  const { api } = await renderScreen('Following');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(api.getRequests('GET /feed')).toEqual([]);
});

test('shows the empty state', async () => {
  await renderFeed([]);

  expect(screen.getByText('Follow stands to see their news.')).toBeOnTheScreen();
});

test('shows the photo of an update', async () => {
  await renderFeed([buildFeedItem({ photo: buildPhoto({ caption: 'First tomatoes' }) })]);

  expect(screen.getByLabelText('First tomatoes')).toBeOnTheScreen();
});

test('opens Stand Detail from an update', async () => {
  const stand = buildStandDetail();
  const { api } = await renderFeed([buildFeedItem({ standId: stand.id })]);
  api.setResponse(`GET /stands/${stand.id}`, stand);

  await pressByTestId('feed-card');

  expect(await screen.findByTestId('stand-detail')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await renderFeed([buildFeedItem()], { olderItems: [buildFeedItem({ text: 'Older news.' })] });

  await scrollToEnd('feed-list');

  expect(screen.getByText('Older news.')).toBeOnTheScreen();
});

test('polls only the first page after the user selects another tab', async () => {
  const { api } = await renderFeed([buildFeedItem()], { olderItems: [buildFeedItem()] });
  await scrollToEnd('feed-list');
  await pressByTestId('profile-tab');
  const requestCount = api.getRequests('GET /feed').length;

  await advanceClock(FEED_POLL_INTERVAL_MS);

  expect(api.getRequests('GET /feed')).toHaveLength(requestCount + 1);
});

test('refreshes on a pull', async () => {
  const { api } = await renderFeed([]);
  publishUpdate(api);

  await pullToRefresh('feed-list');

  expect(await screen.findByText('Corn is in.')).toBeOnTheScreen();
});

test('shows the feed after an offline restart', async () => {
  const app = await renderFeed([buildFeedItem({ text: 'Corn is in.' })]);

  await restartOffline(app, 'Following');

  expect(screen.getByText('Corn is in.')).toBeOnTheScreen();
});

test('hides the updates of a stand that is unfollowed offline', async () => {
  const stand = buildStand();
  const { adapters } = await renderFeed([buildFeedItem({ standId: stand.id })], {
    follows: [stand],
  });
  await setOnline(adapters, false);
  await pressByTestId('followed-stands-link');

  await pressButton(`Unfollow ${stand.name}`);
  await pressButton('Back');

  expect(screen.getByText('Follow stands to see their news.')).toBeOnTheScreen();
});

test('marks only the updates that were published since the last visit', async () => {
  const readItem = buildFeedItem();
  const { api } = await renderFeed([readItem]);
  await pressByTestId('profile-tab');
  publishUpdate(api, [readItem]);

  await pressByTestId('following-tab');

  const [newCard, readCard] = screen.getAllByTestId('feed-card');
  expect(within(newCard).getByText('New')).toBeOnTheScreen();
  expect(within(readCard).queryByText('New')).toBeNull();
});

describe('the unread badge', () => {
  test('appears while the app is open', async () => {
    const { api } = await renderFeed([], { screenName: 'Profile' });
    publishUpdate(api);

    await advanceClock(FEED_POLL_INTERVAL_MS);

    expect(await screen.findByLabelText('Following, 1 unread')).toBeOnTheScreen();
  });

  test('appears on return to the foreground', async () => {
    const { api } = await renderFeed([], { screenName: 'Profile' });
    publishUpdate(api);

    await returnToForeground();

    expect(screen.getByLabelText('Following, 1 unread')).toBeOnTheScreen();
  });

  test('disappears when the tab is opened', async () => {
    await renderFeed([buildFeedItem()], { screenName: 'Profile' });
    expect(screen.getByLabelText(/unread/)).toBeOnTheScreen();

    await pressByTestId('following-tab');

    expect(screen.queryByLabelText(/unread/)).toBeNull();
  });
});
