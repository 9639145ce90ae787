import { screen, waitFor } from '@testing-library/react-native';
import { buildPhoto, buildUpdate, buildUser } from '../support/builders';
import { pressButton, pressByRole, setOnline } from '../support/interactions';
import { renderStand } from '../support/renderScreen';

async function openPhoto(fields) {
  const photo = buildPhoto(fields);
  const photos = [photo, buildPhoto({ caption: 'The honor box' })];
  const app = await renderStand({ photos }, { user: buildUser() });
  await pressButton('Open photo 1 of 2');
  return { ...app, photo };
}

test('shows the caption, author and age', async () => {
  await openPhoto({ caption: 'Tomatoes', authorName: 'Hazel', createdAt: '2020-06-05T12:00:00Z' });

  expect(screen.getByTestId('photo-viewer')).toHaveTextContent(/Tomatoes.*Hazel · over a year ago/);
});

test('opens at the photo that was tapped', async () => {
  await renderStand({ photos: [buildPhoto(), buildPhoto()] });

  await pressButton('Open photo 2 of 2');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('moves to the next photo without a swipe', async () => {
  await openPhoto();

  await pressButton('Next photo');

  expect(await screen.findByText('The honor box')).toBeOnTheScreen();
});

test('opens an update’s photo', async () => {
  await renderStand({ updates: [buildUpdate({ photo: buildPhoto({ caption: 'New hens' }) })] });

  await pressButton('Open this update’s photo');

  expect(screen.getByTestId('photo-viewer')).toHaveTextContent(/New hens/);
});

test('reports the photo on screen', async () => {
  const { api, photo } = await openPhoto();

  await pressButton('Report photo');
  await pressByRole('radio', 'Inappropriate');
  await pressButton('Submit report');

  const { body } = api.getLastRequest('POST /reports');
  expect(body).toMatchObject({ targetType: 'photo', targetId: photo.id });
});

test('deletes the user’s own photo', async () => {
  const { api, photo } = await openPhoto({ isAuthor: true });

  await pressButton('Delete photo');

  expect(api.getLastRequest('DELETE /photos/:id').path).toBe(`/photos/${photo.id}`);
});

test('closes when its photo is removed', async () => {
  const { adapters } = await openPhoto({ isAuthor: true });
  await setOnline(adapters, false);

  await pressButton('Delete photo');

  await waitFor(() => expect(screen.queryByTestId('photo-viewer')).toBeNull());
  expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
});
