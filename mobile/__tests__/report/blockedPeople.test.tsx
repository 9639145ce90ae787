import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { pressButton, setOnline } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const BLOCK = { id: randomUUID(), displayName: 'Hazel', createdAt: '2026-06-05T12:00:00Z' };

async function renderBlocks() {
  const api = createFakeApi();
  api.setResponse('GET /blocks', buildPage([BLOCK]));
  const app = await renderScreen('BlockedPeople', { api, user: buildUser() });
  await screen.findByText('Hazel');
  return app;
}

test('deletes the block on Unblock', async () => {
  const { api } = await renderBlocks();

  await pressButton('Unblock Hazel');

  expect(api.getLastRequest('DELETE /blocks/:id').path).toBe(`/blocks/${BLOCK.id}`);
});

test('removes an unblocked person from the list while offline', async () => {
  const { adapters } = await renderBlocks();
  await setOnline(adapters, false);

  await pressButton('Unblock Hazel');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
