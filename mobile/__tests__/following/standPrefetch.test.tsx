import { screen } from '@testing-library/react-native';
import { MAX_CONCURRENT_PREFETCHES, PREFETCH_STALE_TIME_MS } from '../../src/offline/standPrefetch';
import { createStop } from '../../src/utils/plan/planEdits';
import { pickSummaryFields } from '../../src/utils/standSummary';
import {
  buildGoodsItem,
  buildPage,
  buildPhoto,
  buildStandDetail,
  buildUser,
} from '../support/builders';
import { createFakeApi, dropConnection, withholdResponse } from '../support/fakeApi';
import { flushQueryCache, TODAY } from '../support/fixedClock';
import { returnToForeground } from '../support/interactions';
import { renderScreen, restartOffline } from '../support/renderScreen';

const stand = buildStandDetail({
  goods: [buildGoodsItem({ name: 'Duck eggs' })],
  photos: [buildPhoto()],
});

async function startApp({ favorites = [], plannedStands = [], detailResponse = stand }) {
  const api = createFakeApi();
  api.setResponse('GET /favorites', buildPage(favorites.map(pickSummaryFields)));
  api.setResponse('GET /plans', buildPage([{ date: TODAY, stops: plannedStands.map(createStop) }]));
  api.setResponse('GET /stands/:id', detailResponse);
  const app = await renderScreen('Profile', { api, user: buildUser() });
  await flushQueryCache();
  return app;
}

test.each([
  ['favorite', { favorites: [stand] }],
  ['planned', { plannedStands: [stand] }],
])(
  'a %s stand that was never opened shows its goods after an offline restart',
  async (_kind, lists) => {
    const app = await startApp(lists);

    await restartOffline(app, 'StandDetail', { standId: stand.id });

    expect(screen.getByText('Duck eggs')).toBeOnTheScreen();
  },
);

test('prefetches the first photo', async () => {
  const { adapters } = await startApp({ favorites: [stand] });

  expect(adapters.photoCache.prefetchPhotos).toHaveBeenCalledWith([
    adapters.apiBaseUrl + stand.photos[0].url,
  ]);
});

test('limits the number of concurrent requests', async () => {
  const favorites = Array.from({ length: 10 }, () => buildStandDetail());

  const { api } = await startApp({ favorites, detailResponse: withholdResponse });

  expect(api.getRequests('GET /stands/:id')).toHaveLength(MAX_CONCURRENT_PREFETCHES);
});

test('does not fetch a fresh detail again', async () => {
  const { api } = await startApp({ favorites: [stand] });

  await returnToForeground();

  expect(api.getRequests('GET /stands/:id')).toHaveLength(1);
});

test('refreshes a stale detail on return to the foreground', async () => {
  const { api } = await startApp({ favorites: [stand] });
  jest.setSystemTime(Date.now() + PREFETCH_STALE_TIME_MS);

  await returnToForeground();

  expect(api.getRequests('GET /stands/:id')).toHaveLength(2);
});

test('repeats a failed prefetch on return to the foreground', async () => {
  const { adapters, api } = await startApp({ favorites: [stand], detailResponse: dropConnection });
  api.setResponse('GET /stands/:id', stand);

  await returnToForeground();

  expect(adapters.photoCache.prefetchPhotos).toHaveBeenCalledTimes(1);
});
