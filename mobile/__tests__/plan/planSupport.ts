import { screen } from '@testing-library/react-native';
import { calculateRouteTotals } from '@wayside/core';
import { ScrollView } from 'react-native';
import { buildPage, buildStand, buildStandDetail, buildUser } from '../support/builders';
import { DEFAULT_POSITION } from '../support/fakeAdapters';
import { createFakeApi } from '../support/fakeApi';
import { advanceClock, TODAY } from '../support/fixedClock';
import { renderScreen } from '../support/renderScreen';

// Reanimated warns unless a scroll view has a native tag, which the preset's mock lacks.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

export function buildDailyHours(open, close) {
  return Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((day) => [day, [{ open, close }]]));
}

/** The stand is `latOffset` degrees north of the device. 0.1 degree is a drive of 9 mi or 16 min. */
export function buildStop(name, { latOffset = 0, visited = false, ...fields } = {}) {
  const stand = buildStand({ name, lat: DEFAULT_POSITION.lat + latOffset, payment: [], ...fields });
  return { standId: stand.id, order: 0, visited, stand };
}

export function buildUnlistedStop() {
  return { ...buildStop('Hidden'), stand: null };
}

/** The shortest order is Alder, Birch, Cedar. */
export function buildDetourStops() {
  return [
    buildStop('Alder'),
    buildStop('Cedar', { latOffset: 0.2 }),
    buildStop('Birch', { latOffset: 0.1 }),
  ];
}

export function buildFullPlanStops() {
  return Array.from({ length: 15 }, (_, index) => buildStop(`Stand ${index}`));
}

/** An API that stores today's plan. `otherStands` are listed but not planned. */
export function createPlanApi(initialStops, otherStands = []) {
  const api = createFakeApi();
  const stands = [...initialStops.flatMap((stop) => stop.stand ?? []), ...otherStands];
  const findStand = (id) => stands.find((stand) => stand.id === id) ?? null;
  const plan = { date: TODAY, stops: initialStops };
  api.setResponse('GET /plans', () => buildPage([plan]));
  api.setResponse('PUT /plans/:date', ({ body }) => {
    plan.stops = body.stops.map((stop) => ({ ...stop, stand: findStand(stop.standId) }));
    return { id: TODAY, ...plan };
  });
  api.setResponse('POST /plan/route', ({ body: { standIds } }) => ({
    standIds,
    ...calculateRouteTotals(standIds.map(findStand)),
  }));
  api.setResponse('GET /stands/:id', ({ path }) => buildStandDetail(findStand(path.split('/')[2])));
  return api;
}

export async function renderPlan(stops, { api = createPlanApi(stops), screenName = 'Plan' } = {}) {
  const app = await renderScreen(screenName, { api, user: buildUser() });
  await advanceClock();
  return app;
}

export function getStopNames() {
  return screen.queryAllByTestId('stop-name').map((element) => element.props.children);
}

export function getLastSentStops(api) {
  return api.getRequests('PUT /plans/:date').at(-1)?.body.stops;
}
