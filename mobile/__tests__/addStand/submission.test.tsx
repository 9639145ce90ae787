import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SPACING } from '../../src/styles/theme';
import { attachPhoto, enterText, pressButton, setOnline } from '../support/interactions';
import { fillRequiredFields, renderAddStand, submitStand } from './renderAddStand';

test('refuses a stand without a category', async () => {
  const { api } = await renderAddStand();
  await enterText('Name', 'Juniper Hill');

  await pressButton('Submit');

  expect(screen.getByText('Choose at least one kind of goods.')).toBeOnTheScreen();
  expect(api.getRequests('POST /stands')).toEqual([]);
});

test('scrolls to the first invalid field', async () => {
  await renderAddStand();
  fireEvent(screen.getByText('What does it sell?'), 'layout', {
    nativeEvent: { layout: { y: 500 } },
  });
  fireEvent(screen.getByText('Name'), 'layout', { nativeEvent: { layout: { y: 300 } } });

  await pressButton('Submit');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300 - SPACING.md });
});

test('closes with a confirmation', async () => {
  const { api } = await renderAddStand();

  await submitStand(api);

  expect(screen.getByText('Submitted — it will appear after checks.')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Add a stand' })).toBeNull();
});

test('says that the stand is saved when offline', async () => {
  const { adapters, api } = await renderAddStand();
  await setOnline(adapters, false);

  await submitStand(api);

  expect(screen.getByText(/Saved on this phone/)).toBeOnTheScreen();
});

test('submits once for a double tap', async () => {
  const { api } = await renderAddStand();
  await fillRequiredFields();
  const button = screen.getByRole('button', { name: 'Submit' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(api.getRequests('POST /stands')).toHaveLength(1);
});

test('keeps the form when the queue cannot be stored', async () => {
  const { adapters, api } = await renderAddStand();
  adapters.keyValueStorage.setItem.mockRejectedValue(new Error('storage is full'));

  await submitStand(api);

  expect(screen.getByText(/Couldn’t save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Juniper Hill');
});

test('asks before discarding typed text', async () => {
  const { adapters } = await renderAddStand();
  await enterText('Name', 'Juniper Hill');

  await pressButton('Close');

  expect(adapters.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('does not treat the suggested address as an unsaved change', async () => {
  const { adapters } = await renderAddStand();
  await screen.findByDisplayValue('Near Peacham, VT');

  await pressButton('Close');

  expect(adapters.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

describe('with an attached photo', () => {
  test('uploads the photo for the new stand', async () => {
    const { adapters, api } = await renderAddStand();
    await attachPhoto();

    const stand = await submitStand(api);

    expect(adapters.fileUploader.uploadFile.mock.calls).toMatchObject([
      [{ fields: { standId: stand.id } }],
    ]);
  });

  test('uploads nothing after Remove', async () => {
    const { adapters, api } = await renderAddStand();
    await attachPhoto();

    await pressButton('Remove photo');
    await submitStand(api);

    expect(adapters.fileUploader.uploadFile).not.toHaveBeenCalled();
  });

  test('does not queue the stand when the file cannot be copied', async () => {
    const { adapters, api } = await renderAddStand();
    adapters.fileStorage.saveFile.mockRejectedValue(new Error('storage is full'));
    await attachPhoto();

    expect(await submitStand(api)).toBeUndefined();
  });

  test('deletes the copied file when the queue cannot be stored', async () => {
    const { adapters, api } = await renderAddStand();
    adapters.keyValueStorage.setItem.mockRejectedValue(new Error('storage is full'));
    await attachPhoto();

    await submitStand(api);

    expect(adapters.fileStorage.saveFile).toHaveBeenCalledTimes(1);
    expect(adapters.fileStorage.files.size).toBe(0);
  });
});
