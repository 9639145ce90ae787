import { screen } from '@testing-library/react-native';
import { calculateRouteTotals } from '@wayside/core';
import { buildPage, buildStandDetail, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { TODAY } from '../support/fixedClock';
import { renderScreen } from '../support/renderScreen';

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

export function renderPlan(stops, { api = createPlanApi(stops), screenName = 'Plan' } = {}) {
  return renderScreen(screenName, { api, user: buildUser() });
}

export function getStopNames() {
  return screen.queryAllByTestId('stop-name').map((element) => element.props.children);
}

export function getLastSentStops(api) {
  return api.getLastRequest('PUT /plans/:date')?.body.stops;
}
