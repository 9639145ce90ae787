import { randomUUID } from 'node:crypto';
import { screen, waitFor, within } from '@testing-library/react-native';
import { readQueueEntries } from '../../src/offline/queueStorage';
import { buildPhoto, buildUpdate, buildUser } from '../support/builders';
import { createFakeApi, withholdResponse } from '../support/fakeApi';
import { pressButton, setOnline } from '../support/interactions';
import { buildPhotoUpload, createAdaptersWithQueue } from '../support/queuedWrites';
import { renderStand } from '../support/renderScreen';

const STAND = { id: randomUUID(), name: 'Birch Hollow Farm' };
const UPDATE = { id: randomUUID(), text: 'Eggs are back' };
const UPDATE_WRITE = { type: 'create_update', stand: STAND, update: UPDATE };

function buildUpload(photoFields = {}) {
  const upload = buildPhotoUpload(STAND);
  return { ...upload, photo: { ...upload.photo, caption: 'My photo', ...photoFields } };
}

/** Opens the stand with `writes` in the queue. The API never acknowledges an update. */
async function renderWithQueue(writes, status = 'waiting') {
  const user = buildUser();
  const adapters = await createAdaptersWithQueue(user, writes, { status });
  const api = createFakeApi();
  api.setResponse('POST /stands/:id/updates', withholdResponse);
  await renderStand(STAND, { user, adapters, api });
  return { adapters, user };
}

test('marks a photo that is being checked as pending', async () => {
  const photo = buildPhoto({ status: 'pending', isAuthor: true });

  await renderStand({ photos: [photo] }, { user: buildUser() });

  expect(screen.getByText('Pending checks')).toBeOnTheScreen();
});

test('shows the author why an update was rejected', async () => {
  const update = buildUpdate({ status: 'rejected', checkReason: 'This is spam.', isAuthor: true });

  await renderStand({ updates: [update] }, { user: buildUser() });

  expect(screen.getByText('Not accepted. This is spam.')).toBeOnTheScreen();
});

test('loads a pending photo with the user’s token', async () => {
  const photo = buildPhoto({ status: 'pending', isAuthor: true, caption: 'My photo' });

  await renderStand({ photos: [photo] }, { user: buildUser() });

  expect(screen.getByLabelText('My photo').props.source.headers).toHaveProperty('Authorization');
});

test('shows a queued photo in the gallery', async () => {
  await renderWithQueue([UPDATE_WRITE, buildUpload()]);

  const gallery = within(screen.getByTestId('photo-carousel'));
  expect(gallery.getByLabelText('My photo')).toBeOnTheScreen();
  expect(gallery.getByText('Waiting to send')).toBeOnTheScreen();
});

test('keeps an unsent proof photo out of the gallery', async () => {
  await renderWithQueue([buildUpload({ claimId: randomUUID() })], 'draft');

  expect(screen.queryByLabelText('My photo')).toBeNull();
});

test('marks a queued update', async () => {
  await renderWithQueue([UPDATE_WRITE]);

  expect(screen.getByTestId('stand-update')).toHaveTextContent(/Eggs are back.*Waiting to send/);
});

test('shows an update’s queued photo with the update', async () => {
  await renderWithQueue([UPDATE_WRITE, buildUpload({ updateId: UPDATE.id })]);

  expect(screen.getByTestId('stand-update')).toContainElement(screen.getByLabelText('My photo'));
});

test('uploads a draft on Retry', async () => {
  const { adapters } = await renderWithQueue([buildUpload()], 'draft');

  await pressButton('Retry');

  await waitFor(() => expect(adapters.fileUploader.uploadFile).toHaveBeenCalledTimes(1));
});

test('replaces a deleted unsent update and its photo with a deletion', async () => {
  const writes = [UPDATE_WRITE, buildUpload({ updateId: UPDATE.id })];
  const { adapters, user } = await renderWithQueue(writes);
  await setOnline(adapters, false);

  await pressButton('Options for this update');
  await pressButton('Delete update');

  expect(await readQueueEntries(adapters.keyValueStorage, user.id)).toMatchObject([
    { write: { type: 'delete_update', updateId: UPDATE.id } },
  ]);
});

test('disables Delete while an update is being sent', async () => {
  await renderWithQueue([UPDATE_WRITE]);

  await pressButton('Options for this update');

  expect(screen.getByRole('button', { name: 'Delete update' })).toBeDisabled();
});
