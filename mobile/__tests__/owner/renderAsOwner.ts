import { buildPage, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

/** Opens the screen `name` for a user whose only stand is `stand`. */
export function renderAsOwner(name, stand, params = { standId: stand.id }) {
  const api = createFakeApi();
  api.setResponse('GET /me/stands', buildPage([stand]));
  return renderScreen(name, { params, user: buildUser(), api });
}
