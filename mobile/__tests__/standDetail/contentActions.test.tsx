import { screen } from '@testing-library/react-native';
import { buildUpdate, buildUser } from '../support/builders';
import { pressButton, setOnline } from '../support/interactions';
import { renderStand } from '../support/renderScreen';

async function openUpdateOptions(fields) {
  const update = buildUpdate(fields);
  const app = await renderStand({ updates: [update] }, { user: buildUser() });
  await pressButton('Options for this update');
  return { ...app, update };
}

test('does not offer Delete on another person’s update', async () => {
  await openUpdateOptions({ isAuthor: false });

  expect(screen.getByRole('button', { name: 'Report update' })).toBeOnTheScreen();
  expect(screen.queryByText('Delete update')).toBeNull();
});

test('does not offer Report or Block author on the user’s own update', async () => {
  await openUpdateOptions({ isAuthor: true });

  expect(screen.getByRole('button', { name: 'Delete update' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Report update|Block author/ })).toBeNull();
});

test('deletes the user’s own update', async () => {
  const { api, update } = await openUpdateOptions({ isAuthor: true });

  await pressButton('Delete update');

  const { path } = api.getLastRequest('DELETE /stands/:id/updates/:updateId');
  expect(path).toContain(update.id);
});

test('keeps an update when its deletion is not confirmed', async () => {
  const { adapters, update } = await openUpdateOptions({ isAuthor: true });
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);
  await setOnline(adapters, false);

  await pressButton('Delete update');

  expect(screen.getByText(update.text)).toBeOnTheScreen();
});

test('blocks the author of an update', async () => {
  const { api, update } = await openUpdateOptions();

  await pressButton('Block author');

  const { body } = api.getLastRequest('POST /blocks');
  expect(body).toMatchObject({ targetType: 'update', targetId: update.id });
});

test('hides a blocked author’s update while offline', async () => {
  const { adapters, update } = await openUpdateOptions();
  await setOnline(adapters, false);

  await pressButton('Block author');

  expect(screen.queryByText(update.text)).toBeNull();
});

test('blocks nobody without confirmation', async () => {
  const { adapters, api } = await openUpdateOptions();
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Block author');

  expect(api.getRequests('POST /blocks')).toEqual([]);
});
