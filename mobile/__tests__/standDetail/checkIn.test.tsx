import { screen } from '@testing-library/react-native';
import { buildUser } from '../support/builders';
import { pressButton, pressByRole } from '../support/interactions';
import { renderStand } from '../support/renderScreen';

const CHECK_IN_ROUTE = 'POST /stands/:id/check-ins';

async function openCheckIn() {
  const app = await renderStand({}, { user: buildUser() });
  await pressButton('Check in');
  return app;
}

test('checks in with a second tap', async () => {
  const { api } = await openCheckIn();

  await pressButton('It was open');

  const { body } = api.getLastRequest(CHECK_IN_ROUTE);
  expect(body).toMatchObject({ isOpen: true, categories: [] });
});

test('sends the categories that the visitor saw', async () => {
  const { api } = await openCheckIn();

  await pressByRole('checkbox', 'Honey');
  await pressButton('It was open');

  expect(api.getLastRequest(CHECK_IN_ROUTE).body.categories).toEqual(['honey']);
});

test('sends no categories for a closed stand', async () => {
  const { api } = await openCheckIn();

  await pressByRole('checkbox', 'Honey');
  await pressButton('It was closed');

  const { body } = api.getLastRequest(CHECK_IN_ROUTE);
  expect(body).toMatchObject({ isOpen: false, categories: [] });
});

test('returns to the stand without a check-in on Skip', async () => {
  const { api } = await openCheckIn();

  await pressButton('Skip');

  expect(screen.queryByText('It was open')).toBeNull();
  expect(api.getRequests(CHECK_IN_ROUTE)).toEqual([]);
});
