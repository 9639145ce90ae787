import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildPhoto,
  buildStand,
  buildStandDetail,
  buildUser,
} from '../support/builders';
import { buildErrorResponse, createFakeApi, withholdResponse } from '../support/fakeApi';
import { pressButton, pullToRefresh, setOnline } from '../support/interactions';
import { renderScreen, renderStand } from '../support/renderScreen';

/** Opens a stand of which only the summary, from Favorites, is cached. */
async function openCachedSummary({ isOnline }) {
  const stand = buildStand();
  const api = createFakeApi();
  api.setResponse('GET /favorites', buildPage([stand]));
  api.setResponse('GET /stands/:id', withholdResponse);
  const { adapters } = await renderScreen('Favorites', { api, user: buildUser() });
  await screen.findByText(stand.name);
  await setOnline(adapters, isOnline);
  await pressButton(/^Birch Hollow Farm/);
  return { adapters, stand };
}

async function renderWithResponse(response) {
  const api = createFakeApi();
  api.setResponse('GET /stands/:id', response);
  return renderScreen('StandDetail', { params: { standId: randomUUID() }, api });
}

test('shows a cached summary while the detail loads', async () => {
  const { stand } = await openCachedSummary({ isOnline: true });

  expect(screen.getByRole('heading', { name: stand.name })).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('replaces the detail sections of a summary with a notice while offline', async () => {
  await openCachedSummary({ isOnline: false });

  expect(screen.getByText(/will load when you have signal/)).toBeOnTheScreen();
  expect(screen.queryByText('Before you go')).toBeNull();
});

test('gives directions offline from a summary', async () => {
  const { adapters, stand } = await openCachedSummary({ isOnline: false });

  await pressButton('Directions');

  const { name, lat, lng } = stand;
  expect(adapters.externalLinks.openDirections).toHaveBeenCalledWith({ name, lat, lng });
});

test('shows a queued check-in on a summary', async () => {
  await openCachedSummary({ isOnline: false });

  await pressButton('Check in');
  await pressButton('It was open');

  expect(await screen.findByTestId('check-ins-card')).toHaveTextContent(/A visitor found it open/);
});

test('says that a stand is no longer listed', async () => {
  await renderWithResponse(buildErrorResponse('not_found'));

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

test('loads the stand on "Try again" after a failure', async () => {
  const { api } = await renderWithResponse(buildErrorResponse('validation_failed'));
  await screen.findByText('Couldn’t load this');
  api.setResponse('GET /stands/:id', buildStandDetail());

  await pressButton('Try again');

  expect(await screen.findByText('Before you go')).toBeOnTheScreen();
});

test('explains that a merged stand opened its target', async () => {
  await renderWithResponse(buildStandDetail());

  expect(await screen.findByText(/merged into this listing/)).toBeOnTheScreen();
});

test('opens the photo of a merged stand offline', async () => {
  const { adapters } = await renderWithResponse(buildStandDetail({ photos: [buildPhoto()] }));
  await screen.findByText('Before you go');
  await setOnline(adapters, false);

  await pressButton('Open photo 1 of 1');

  expect(screen.getByTestId('photo-viewer')).toBeOnTheScreen();
});

test('offers no visitor actions on a pending stand', async () => {
  await renderStand({ status: 'pending', heldAt: '2027-06-05T12:00:00Z' }, { user: buildUser() });

  expect(screen.getByText(/This stand is pending/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Check in|Report|plan/ })).toBeNull();
});

test('tells the submitter why a stand was rejected', async () => {
  const checkReason = 'The pin is not on land.';

  await renderStand({ status: 'rejected', checkReason }, { user: buildUser() });

  expect(screen.getByText(`This stand wasn’t approved. ${checkReason}`)).toBeOnTheScreen();
});

test('refreshes on a pull', async () => {
  const { api, stand } = await renderStand();
  api.setResponse('GET /stands/:id', { ...stand, parkingNote: 'Park by the barn' });

  await pullToRefresh('stand-detail');

  expect(await screen.findByText('Park by the barn')).toBeOnTheScreen();
});

test('refreshes when the user returns to it', async () => {
  const { api, stand } = await renderStand({}, { user: buildUser() });
  await pressButton('Check in');
  api.setResponse('GET /stands/:id', { ...stand, parkingNote: 'Park by the barn' });

  await pressButton('Skip');

  expect(await screen.findByText('Park by the barn')).toBeOnTheScreen();
});
