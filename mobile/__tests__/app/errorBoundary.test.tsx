import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../support/fakeAdapters';
import { FakeMapView } from '../support/fakes/map';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

let MapView;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  MapView = jest.fn(() => {
    throw new Error('MapView failed to render');
  });
  await renderScreen('Explore', { adapters: { ...createFakeAdapters(), MapView } });
});

afterEach(() => {
  console.error.mockRestore();
});

test('offers a restart when a screen throws', () => {
  expect(screen.getByRole('button', { name: 'Restart Wayside' })).toBeOnTheScreen();
});

test('renders the app again after the restart', async () => {
  MapView.mockImplementation(FakeMapView);

  await pressButton('Restart Wayside');

  expect(screen.getByTestId('explore-map')).toBeOnTheScreen();
});
