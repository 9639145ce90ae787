import { buildPage, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { renderScreen } from '../support/renderScreen';

/** Opens the screen `name` for a user whose only stand is `stand`. It needs the fixed clock. */
export async function renderAsOwner(name, stand, params = { standId: stand.id }) {
  const api = createFakeApi();
  api.setResponse('GET /me/stands', buildPage([stand]));
  const app = await renderScreen(name, { params, user: buildUser(), api });
  await advanceClock();
  return app;
}

/** Resolves to the bodies that `api` has received on `route` once the queue is idle. */
export async function getSentBodies(api, route) {
  await advanceClock();
  return api.getRequests(route).map((request) => request.body);
}
