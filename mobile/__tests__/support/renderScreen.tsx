import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { buildSession, buildStandDetail } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeApi } from './fakeApi';
import { advanceClock, flushQueryCache } from './fixedClock';

const TAB_NAMES = ['Explore', 'Plan', 'Following', 'Profile'];

// A stack screen opens over the Profile tab, the cheapest to render.
function buildNavigationState(name, params) {
  const isTab = TAB_NAMES.includes(name);
  const tabsRoute = { name: 'Tabs', params: { screen: isTab ? name : 'Profile' } };
  return { routes: isTab ? [tabsRoute] : [tabsRoute, { name, params }] };
}

/**
 * Renders the whole app with the screen `name` open, as a guest unless `user` is given. Passing the
 * `adapters` of an unmounted render restarts the app with its stored state.
 */
export async function renderScreen(
  name,
  { params, user, adapters = createFakeAdapters(), api = createFakeApi() } = {},
) {
  if (user) {
    await adapters.secureStorage.setItem('session', JSON.stringify(buildSession(user)));
    api.setDefaultResponse('GET /me', user);
  }
  const { unmount } = render(
    <App adapters={adapters} initialState={buildNavigationState(name, params)} />,
  );
  // The first step starts the services and mounts the screens. The second completes their requests.
  await advanceClock();
  await advanceClock();
  return { adapters, api, unmount };
}

/** Persists the cache of a rendered app, then restarts it offline on the screen `name`. */
export async function restartOffline({ adapters, api, unmount }, name, params) {
  await flushQueryCache();
  unmount();
  adapters.connectivity.setOnline(false);
  return renderScreen(name, { params, adapters, api });
}

/** Opens Stand Detail and waits until a stand with `fields` has loaded. */
export async function renderStand(fields = {}, { api = createFakeApi(), ...options } = {}) {
  const stand = buildStandDetail(fields);
  api.setResponse(`GET /stands/${stand.id}`, stand);
  const app = await renderScreen('StandDetail', { params: { standId: stand.id }, api, ...options });
  await screen.findByText('Before you go');
  return { ...app, stand };
}
