import { randomUUID } from 'node:crypto';
import { startAppServices } from '../../src/context/appServices';
import { buildSession } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeApi } from './fakeApi';

const runningServices = [];

/** For tests of the offline layer without screens. They run on fake timers. */
export function setUpTestServices() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  });
  afterEach(() => {
    runningServices.splice(0).forEach((services) => services.stopServices());
    jest.useRealTimers();
  });
}

export function advanceTime(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

async function startWithStoredState(adapters, api) {
  const services = await startAppServices(adapters);
  runningServices.push(services);
  const { viewerId } = services.getViewerCache();
  const queueStore = services.writeQueues.getQueueStore(viewerId);
  await advanceTime();
  return {
    ...services,
    api,
    viewerId,
    queueStore,
    getEntries: () => queueStore.getState().entries,
    async enqueueWrites(...writes) {
      await queueStore.getState().enqueueWrites(writes);
      await advanceTime();
    },
    restartApp() {
      services.stopServices();
      return startWithStoredState(adapters, api);
    },
  };
}

/** Starts the app's services for a signed-in user. */
export async function startTestServices({ adapters = createFakeAdapters() } = {}) {
  const session = buildSession();
  const api = createFakeApi();
  api.setDefaultResponse('GET /me', session.user);
  await adapters.secureStorage.setItem('session', JSON.stringify(session));
  return startWithStoredState(adapters, api);
}

export function buildStandWrite(fields = {}) {
  const stand = { id: randomUUID(), name: 'Birch Hollow Farm', lat: 44, lng: -72, ...fields };
  return { type: 'create_stand', stand: { categories: ['eggs'], ...stand } };
}

export function buildPhotoUpload(stand = buildStandWrite().stand) {
  const photo = { id: randomUUID() };
  return { type: 'upload_photo', stand, photo, fileName: `${photo.id}.jpg` };
}
