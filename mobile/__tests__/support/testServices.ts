import { startAppServices } from '../../src/context/appServices';
import { buildSession } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeApi } from './fakeApi';
import { advanceClock } from './fixedClock';

const runningServices = [];

afterEach(() => {
  runningServices.splice(0).forEach((services) => services.stopServices());
});

async function startWithStoredState(adapters, api) {
  const services = await startAppServices(adapters);
  runningServices.push(services);
  const { viewerId } = services.getViewerCache();
  const queueStore = services.writeQueues.getQueueStore(viewerId);
  await advanceClock();
  return {
    ...services,
    api,
    viewerId,
    queueStore,
    getEntries: () => queueStore.getState().entries,
    async enqueueWrites(...writes) {
      await queueStore.getState().enqueueWrites(writes);
      await advanceClock();
    },
    restartApp() {
      services.stopServices();
      return startWithStoredState(adapters, api);
    },
  };
}

/** Starts the app's services without screens, for a signed-in user. They stop after the test. */
export async function startTestServices() {
  const adapters = createFakeAdapters();
  const session = buildSession();
  const api = createFakeApi();
  api.setDefaultResponse('GET /me', session.user);
  await adapters.secureStorage.setItem('session', JSON.stringify(session));
  return startWithStoredState(adapters, api);
}
