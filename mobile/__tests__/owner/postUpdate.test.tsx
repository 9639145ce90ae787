import { screen } from '@testing-library/react-native';
import { enterText } from '../support/interactions';
import { buildOwnedStand } from '../support/builders';
import { setUpFixedClock } from '../support/fixedClock';
import { pressButton } from '../support/interactions';
import { getSentBodies, renderAsOwner } from './renderAsOwner';

const UPDATES_ROUTE = 'POST /stands/:id/updates';

setUpFixedClock();

async function writeUpdate(text) {
  const stand = buildOwnedStand();
  const app = await renderAsOwner('PostUpdate', stand, { stand });
  await enterText('What’s new?', text);
  return app;
}

test('posts the text', async () => {
  const { api } = await writeUpdate('First corn today.');

  await pressButton('Post');

  expect(await getSentBodies(api, UPDATES_ROUTE)).toMatchObject([{ text: 'First corn today.' }]);
});

test('uploads the photo with the update’s id', async () => {
  const { api, adapters } = await writeUpdate('First corn today.');
  await pressButton('Choose from library');
  await pressButton('Use photo');

  await pressButton('Post');

  const [update] = await getSentBodies(api, UPDATES_ROUTE);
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
