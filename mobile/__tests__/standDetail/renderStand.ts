import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildStandDetail } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

/** Opens Stand Detail and waits for a stand with `fields` to load. */
export async function renderStand(fields = {}, { api = createFakeApi(), ...options } = {}) {
  const stand = buildStandDetail(fields);
  api.setResponse('GET /stands/:id', stand);
  const app = await renderScreen('StandDetail', { params: { standId: stand.id }, api, ...options });
  await screen.findByText('Before you go');
  return { ...app, stand };
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Resolves to the first request that `api` receives on `route`. */
export async function waitForRequest(api, route) {
  await waitFor(() => expect(api.getRequests(route)).not.toHaveLength(0));
  return api.getRequests(route)[0];
}
