import { screen } from '@testing-library/react-native';
import { buildOwnedStand } from '../support/builders';
import { attachPhoto, enterText, pressButton } from '../support/interactions';
import { renderAsOwner } from './renderAsOwner';

const UPDATES_ROUTE = 'POST /stands/:id/updates';

async function writeUpdate(text) {
  const stand = buildOwnedStand();
  const app = await renderAsOwner('PostUpdate', stand, { stand });
  await enterText('What’s new?', text);
  return app;
}

test('posts the text', async () => {
  const { api } = await writeUpdate('First corn today.');

  await pressButton('Post');

  expect(api.getRequestBodies(UPDATES_ROUTE)).toMatchObject([{ text: 'First corn today.' }]);
});

test('uploads the photo with the update’s id', async () => {
  const { api, adapters } = await writeUpdate('First corn today.');
  await attachPhoto();

  await pressButton('Post');

  const [update] = api.getRequestBodies(UPDATES_ROUTE);
  expect(adapters.fileUploader.uploadFile.mock.calls).toMatchObject([
    [{ fields: { updateId: update.id } }],
  ]);
});

test.each([
  ['blank text', ' ', 'Write what’s new at your stand.'],
  ['501 characters', 'x'.repeat(501), 'Use 500 characters or fewer.'],
])('refuses %s', async (_, text, expectedError) => {
  await writeUpdate(text);

  await pressButton('Post');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});
