import { screen, waitFor } from '@testing-library/react-native';
import { getUnreadableQueueKey } from '../../src/offline/storageKeys';
import { buildUser } from '../support/builders';
import { buildErrorResponse, dropConnection } from '../support/fakeApi';
import { flushQueryCache } from '../support/fixedClock';
import { pressButton } from '../support/interactions';
import { buildPhotoUpload, createAdaptersWithQueue } from '../support/queuedWrites';
import { renderScreen } from '../support/renderScreen';

const user = buildUser();

async function renderWithDraft() {
  const adapters = await createAdaptersWithQueue(user, [buildPhotoUpload()], { status: 'draft' });
  return renderScreen('DeleteAccount', { adapters, user });
}

test('sends nothing when the confirmation is cancelled', async () => {
  const { adapters, api } = await renderScreen('DeleteAccount', { user });
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete my account');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

test('returns to Profile as a guest', async () => {
  await renderScreen('DeleteAccount', { user });

  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('deletes the files of queued photos', async () => {
  const { adapters } = await renderWithDraft();

  await pressButton('Delete my account');

  await waitFor(() => expect(adapters.fileStorage.files.size).toBe(0));
});

test('leaves no stored value that refers to the user', async () => {
  const { adapters } = await renderWithDraft();
  await adapters.keyValueStorage.setItem(getUnreadableQueueKey(user.id), '{');

  await pressButton('Delete my account');
  await flushQueryCache();

  const storedItems = [...adapters.keyValueStorage.items, ...adapters.secureStorage.items];
  expect(JSON.stringify(storedItems)).not.toContain(user.id);
});

test('keeps the local data when the request fails', async () => {
  const { adapters, api } = await renderWithDraft();
  api.setResponse('DELETE /me', dropConnection);

  await pressButton('Delete my account');

  expect(await screen.findByText(/Couldn’t reach Wayside/)).toBeOnTheScreen();
  expect(adapters.fileStorage.files.size).toBe(1);
});

test('asks for a new sign-in when the session has expired', async () => {
  const { api } = await renderScreen('DeleteAccount', { user });
  api.setResponse('DELETE /me', buildErrorResponse('unauthenticated'));

  await pressButton('Delete my account');

  expect(
    await screen.findByRole('button', { name: 'Sign in again to continue' }),
  ).toBeOnTheScreen();
});
