import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { MAX_CAPTION_LENGTH, MAX_PHOTO_BYTES } from '@wayside/core';
import { buildUser } from '../support/builders';
import { PICKED_IMAGE } from '../support/fakeAdapters';
import { enterText, pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const stand = { id: randomUUID(), name: 'Birch Hollow Farm' };

function buildPickResult({ byteCount = 3_000_000, ...imageFields } = {}) {
  return { status: 'picked', image: { ...PICKED_IMAGE, ...imageFields }, byteCount };
}

async function renderAddPhoto(pickResult = buildPickResult()) {
  const { adapters } = await renderScreen('AddPhoto', { params: { stand }, user: buildUser() });
  adapters.imagePicker.pickImage.mockResolvedValue(pickResult);
  return adapters;
}

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" opens the %s', async (label, source) => {
  const adapters = await renderAddPhoto();

  await pressButton(label);

  expect(adapters.imagePicker.pickImage).toHaveBeenCalledWith(source);
});

test('Share uploads the photo with its caption', async () => {
  const adapters = await renderAddPhoto();
  await pressButton('Choose from library');
  await enterText('Caption (optional)', 'First tomatoes');

  await pressButton('Share');

  expect(adapters.fileUploader.uploadFile.mock.calls).toMatchObject([
    [{ fields: { standId: stand.id, caption: 'First tomatoes' } }],
  ]);
});

test('Share stores the compressed file', async () => {
  const adapters = await renderAddPhoto();
  await pressButton('Choose from library');

  await pressButton('Share');

  expect(adapters.fileStorage.saveFile).toHaveBeenCalledWith(
    'file:///cache/compressed.jpg',
    expect.any(String),
  );
});

test('Retake uploads nothing', async () => {
  const adapters = await renderAddPhoto();
  await pressButton('Choose from library');

  await pressButton('Retake');

  expect(screen.queryByTestId('photo-preview')).toBeNull();
  expect(adapters.fileUploader.uploadFile).not.toHaveBeenCalled();
});

test('Retake keeps the caption', async () => {
  await renderAddPhoto();
  await pressButton('Choose from library');
  await enterText('Caption (optional)', 'First tomatoes');

  await pressButton('Retake');
  await pressButton('Take a photo');

  expect(screen.getByLabelText('Caption (optional)')).toHaveDisplayValue('First tomatoes');
});

test('refuses a caption over the limit', async () => {
  const adapters = await renderAddPhoto();
  await pressButton('Choose from library');
  await enterText('Caption (optional)', 'a'.repeat(MAX_CAPTION_LENGTH + 1));

  await pressButton('Share');

  expect(screen.getByText('Use 140 characters or fewer.')).toBeOnTheScreen();
  expect(adapters.fileUploader.uploadFile).not.toHaveBeenCalled();
});

test.each([
  [{ byteCount: MAX_PHOTO_BYTES + 1 }, /larger than 20 MB/],
  [{ height: 399 }, /too small/],
])('refuses an original with %j', async (fields, expectedText) => {
  await renderAddPhoto(buildPickResult(fields));

  await pressButton('Choose from library');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [4000, 3000, 1600, 1200],
  [12000, 1500, 3200, 400],
  [400, 400, 400, 400],
])('compresses %i x %i to %i x %i', async (width, height, expectedWidth, expectedHeight) => {
  const adapters = await renderAddPhoto(buildPickResult({ width, height }));

  await pressButton('Choose from library');

  const image = await adapters.imageCompressor.compressImage.mock.results[0].value;
  expect(image).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test('explains a photo that cannot be decoded', async () => {
  const adapters = await renderAddPhoto();
  adapters.imageCompressor.compressImage.mockRejectedValue(new Error('decoding failed'));

  await pressButton('Choose from library');

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('explains a permission denial', async () => {
  await renderAddPhoto({ status: 'denied' });

  await pressButton('Take a photo');

  expect(screen.getByText(/isn’t allowed to use your camera/)).toBeOnTheScreen();
});

test('links to the settings after a permission denial', async () => {
  const adapters = await renderAddPhoto({ status: 'denied' });
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(adapters.externalLinks.openAppSettings).toHaveBeenCalled();
});

test('offers the sources again after the picker is cancelled', async () => {
  await renderAddPhoto({ status: 'cancelled' });

  await pressButton('Take a photo');

  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled();
});
