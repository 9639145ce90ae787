import { buildUser } from '../support/builders';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createFakeApi } from '../support/fakeApi';
import { enterText, pressButton, pressByRole } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

export const MAP_BOUNDS = [-101, 39, -99, 41];

export function renderAddStand({ adapters = createFakeAdapters(), api = createFakeApi() } = {}) {
  api.setDefaultResponse('GET /reverse', { address: 'Near Peacham, VT' });
  const params = { mapBounds: MAP_BOUNDS };
  return renderScreen('AddStand', { adapters, api, params, user: buildUser() });
}

export async function fillRequiredFields() {
  await enterText('Name', 'Juniper Hill');
  await pressByRole('checkbox', 'Eggs');
}

/** Completes the form, and returns the body of its `POST /stands` if one was sent. */
export async function submitStand(api) {
  await fillRequiredFields();
  await pressButton('Submit');
  return api.getRequests('POST /stands')[0]?.body;
}
