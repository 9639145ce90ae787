import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage, buildStand } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { createFakeAdapters, DEFAULT_POSITION } from '../support/fakeAdapters';
import { createFakeApi } from '../support/fakeApi';
import { enterText, pressButton, pressByRole, setOnline } from '../support/interactions';
import { MAP_BOUNDS, renderAddStand, submitStand } from './renderAddStand';

const OTHER_COORDINATES = { lat: 44.41, lng: -72.14 };

function pressMap(coordinates) {
  return act(async () => fireEvent.press(screen.getByTestId('pin-map'), coordinates));
}

test('starts at the device’s position', async () => {
  const { api } = await renderAddStand();

  expect(await submitStand(api)).toMatchObject(DEFAULT_POSITION);
});

describe('with location denied', () => {
  let api;

  beforeEach(async () => {
    const adapters = createFakeAdapters();
    adapters.location.requestPosition.mockResolvedValue({ status: 'denied' });
    ({ api } = await renderAddStand({ adapters }));
  });

  test('opens the map on Explore’s area', () => {
    expect(screen.getByTestId('pin-map').props.bounds).toEqual(MAP_BOUNDS);
  });

  test('refuses Submit until the user places the pin', async () => {
    await enterText('Name', 'Meadowlark Farm');
    await pressByRole('checkbox', 'Eggs');

    await pressButton('Submit');

    expect(screen.getByTestId('toast')).toHaveTextContent(/Tap the map where the stand is/);
    expect(api.getRequests('POST /stands')).toEqual([]);
  });
});

test('asks the user to place the pin when no position arrives', async () => {
  const adapters = createFakeAdapters();
  adapters.location.requestPosition.mockResolvedValue({ status: 'unavailable' });

  await renderAddStand({ adapters });

  expect(screen.getByText(/Your location isn’t available/)).toBeOnTheScreen();
});

test('moves to a tap on the map', async () => {
  const { api } = await renderAddStand();

  await pressMap(OTHER_COORDINATES);

  expect(await submitStand(api)).toMatchObject(OTHER_COORDINATES);
});

test('moves to the end of a drag', async () => {
  const { api } = await renderAddStand();

  fireEvent(screen.getByTestId('new-stand-pin'), 'dragEnd', OTHER_COORDINATES);

  expect(await submitStand(api)).toMatchObject(OTHER_COORDINATES);
});

test('returns to the device’s position on request', async () => {
  const { api } = await renderAddStand();
  await pressMap(OTHER_COORDINATES);

  await pressButton('Move the pin to my location');

  expect(await submitStand(api)).toMatchObject(DEFAULT_POSITION);
});

test('ignores a position that arrives after the user moved the pin', async () => {
  const adapters = createFakeAdapters();
  const position = createDeferred();
  adapters.location.requestPosition.mockReturnValue(position.promise);
  const { api } = await renderAddStand({ adapters });
  await pressMap(OTHER_COORDINATES);

  await act(async () => position.resolve({ status: 'granted', coordinates: DEFAULT_POSITION }));

  expect(await submitStand(api)).toMatchObject(OTHER_COORDINATES);
});

test('lists the stands near the pin', async () => {
  const api = createFakeApi();
  api.setResponse('GET /stands', buildPage([buildStand(DEFAULT_POSITION)]));

  await renderAddStand({ api });

  expect(await screen.findByTestId('nearby-stands')).toHaveTextContent(/Birch Hollow Farm/);
});

describe('address', () => {
  test('follows the pin', async () => {
    const { api } = await renderAddStand();
    await screen.findByDisplayValue('Near Peacham, VT');
    api.setResponse('GET /reverse', { address: 'Near Danville, VT' });

    await pressMap(OTHER_COORDINATES);

    expect(await screen.findByDisplayValue('Near Danville, VT')).toBeOnTheScreen();
  });

  test('keeps typed text when the pin moves', async () => {
    const { api } = await renderAddStand();
    await enterText('Address', '12 Mill Road');

    await pressMap(OTHER_COORDINATES);

    expect(await submitStand(api)).toMatchObject({ address: '12 Mill Road' });
  });

  test('clears the previous suggestion when the pin moves offline', async () => {
    const { adapters } = await renderAddStand();
    await screen.findByDisplayValue('Near Peacham, VT');
    await setOnline(adapters, false);

    await pressMap(OTHER_COORDINATES);

    await waitFor(() => expect(screen.getByLabelText('Address')).toHaveDisplayValue(''));
  });
});
