import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createBoundsAround, getBoundsCenter, isInBounds } from '@wayside/core';
import { buildPage, buildStand } from '../support/builders';
import { createFakeAdapters, DEFAULT_POSITION } from '../support/fakeAdapters';
import { createFakeApi } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { pressButton, pressByRole } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

/** Covers the search field's debounce, a read's retry and the cache's throttled save. */
const SETTLE_TIME_MS = 1500;

export const EGG_STAND = buildStand({ name: 'Hilltop Eggs' });
export const HONEY_STAND = buildStand({
  name: 'Thistle Apiary',
  categories: ['honey'],
  lng: DEFAULT_POSITION.lng + 0.04,
});

export function settleRequests() {
  return advanceClock(SETTLE_TIME_MS);
}

/** An API whose `GET /stands` returns those of `stands` that are in the requested bbox. */
function createStandsApi(stands) {
  const api = createFakeApi();
  api.setResponse('GET /search/suggestions', { goods: [], stands: [] });
  api.setResponse('GET /stands', ({ query }) => {
    const bounds = query.bbox.split(',').map(Number);
    return buildPage(stands.filter((stand) => isInBounds(stand, bounds)));
  });
  return api;
}

/** `position` is a `PositionResult` or a promise of one. `responses` maps routes to responses. */
export async function renderExplore({
  stands = [EGG_STAND, HONEY_STAND],
  adapters = createFakeAdapters(),
  responses = {},
  position,
  user,
} = {}) {
  const api = createStandsApi(stands);
  Object.entries(responses).forEach(([route, response]) => api.setResponse(route, response));
  if (position) {
    adapters.location.requestPosition.mockResolvedValue(position);
  }
  const app = await renderScreen('Explore', { api, adapters, user });
  await settleRequests();
  return app;
}

export async function pressAndSettle(name) {
  await pressButton(name);
  await settleRequests();
}

export async function toggleChip(name) {
  await pressByRole('checkbox', name);
  await settleRequests();
}

export async function typeSearch(text) {
  fireEvent(screen.getByTestId('search-input'), 'focus');
  fireEvent.changeText(screen.getByTestId('search-input'), text);
  await settleRequests();
  await settleRequests();
}

export async function submitSearch(text) {
  fireEvent.changeText(screen.getByTestId('search-input'), text);
  fireEvent(screen.getByTestId('search-input'), 'submitEditing');
  await waitFor(() => expect(screen.queryByLabelText('Close search')).toBeNull());
  await settleRequests();
}

export function getMap() {
  return screen.getByTestId('explore-map', { includeHiddenElements: true });
}

export async function panMap(center, radiusMeters = 6000) {
  fireEvent(getMap(), 'touchStart');
  fireEvent(getMap(), 'boundsChange', createBoundsAround(center, radiusMeters));
  await settleRequests();
}

export function getMapCenter() {
  const { lat, lng } = getBoundsCenter(getMap().props.bounds);
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

export function getMarkerLabels() {
  return screen
    .queryAllByTestId(/-marker$/)
    .map((marker) => marker.props.accessibilityLabel)
    .sort();
}

export function getSheet() {
  return within(screen.getByTestId('summary-sheet'));
}

export function getLastListQuery(api) {
  return api.getLastRequest('GET /stands').query;
}
