import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { buildSession } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeApi } from './fakeApi';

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
  await act(async () => {});
  return { adapters, api, unmount };
}

export function setOnline(adapters, isOnline) {
  return act(async () => adapters.connectivity.setOnline(isOnline));
}
