import { act, screen } from '@testing-library/react-native';
import { buildUser } from '../support/builders';
import { withholdResponse } from '../support/fakeApi';
import { pressButton } from '../support/interactions';
import {
  buildPhotoUpload,
  buildStandWrite,
  createAdaptersWithQueue,
} from '../support/queuedWrites';
import { renderScreen } from '../support/renderScreen';

const user = buildUser();
const REJECTION = { status: 'rejected', errorCode: 'inappropriate_text' };

async function renderEntry(write, entryFields) {
  const adapters = await createAdaptersWithQueue(user, [write], entryFields);
  await renderScreen('UnsentChanges', { adapters, user });
  return adapters;
}

test('lists a write that waits for a connection', async () => {
  const adapters = await createAdaptersWithQueue(user, [buildStandWrite()]);
  adapters.connectivity.setOnline(false);

  await renderScreen('UnsentChanges', { adapters, user });

  expect(screen.getByTestId('unsent-entry-card')).toHaveTextContent(
    /Birch Hollow Farm.*Waiting to send/,
  );
});

test('shows the progress of an upload', async () => {
  const adapters = await createAdaptersWithQueue(user, [buildPhotoUpload()]);
  adapters.fileUploader.uploadFile.mockImplementation(withholdResponse);
  await renderScreen('UnsentChanges', { adapters, user });

  act(() => adapters.fileUploader.uploadFile.mock.lastCall[0].onProgress(0.4));

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('Retry uploads a draft', async () => {
  const adapters = await renderEntry(buildPhotoUpload(), { status: 'draft' });

  await pressButton('Retry');

  expect(adapters.fileUploader.uploadFile).toHaveBeenCalledTimes(1);
});

test('Discard deletes the file of a draft', async () => {
  const adapters = await renderEntry(buildPhotoUpload(), { status: 'draft' });

  await pressButton('Discard');

  expect(adapters.fileStorage.files.size).toBe(0);
});

test('keeps a draft when the confirmation is cancelled', async () => {
  const adapters = await renderEntry(buildPhotoUpload(), { status: 'draft' });
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Discard');

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('shows why a write was rejected', async () => {
  await renderEntry(buildStandWrite(), REJECTION);

  expect(screen.getByText(/a word that isn’t allowed/)).toBeOnTheScreen();
});

test('lets the user select the text of a rejected write', async () => {
  await renderEntry(buildStandWrite({ accessNote: 'Past the red barn.' }), REJECTION);

  expect(screen.getByText('Past the red barn.')).toHaveProp('selectable', true);
});

test('Dismiss removes a rejected write', async () => {
  await renderEntry(buildStandWrite(), REJECTION);

  await pressButton('Dismiss');

  expect(screen.queryByTestId('unsent-entry-card')).toBeNull();
});
