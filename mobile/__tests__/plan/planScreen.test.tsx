import { screen } from '@testing-library/react-native';
import { isInBounds } from '@wayside/core';
import { buildDailyHours } from '../support/builders';
import { DEFAULT_POSITION } from '../support/fakeAdapters';
import { buildErrorResponse } from '../support/fakeApi';
import { advanceClock, flushQueryCache } from '../support/fixedClock';
import { pressButton, pressByTestId, setOnline } from '../support/interactions';
import { buildDetourStops, buildStop, buildUnlistedStop } from '../support/planBuilders';
import { renderScreen, restartOffline } from '../support/renderScreen';
import { createPlanApi, getStopNames, renderPlan } from './renderPlan';

test('offers sign-in to a guest', async () => {
  await renderScreen('Plan');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('points to Explore when the plan is empty', async () => {
  await renderPlan([]);

  expect(screen.getByText('Add stands from Explore.')).toBeOnTheScreen();
});

test('offers a retry when the plan fails to load', async () => {
  const api = createPlanApi([]);
  api.setResponse('GET /plans', buildErrorResponse('internal_error'));
  await renderPlan([], { api });

  await flushQueryCache();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('numbers the markers like the list', async () => {
  await renderPlan([buildStop('Alder'), buildUnlistedStop(), buildStop('Birch')]);

  const markers = screen.getAllByTestId('plan-marker', { includeHiddenElements: true });

  expect(markers.map((marker) => marker.props.accessibilityLabel)).toEqual([
    'Stop 1: Alder',
    'Stop 3: Birch',
  ]);
});

test('fits the map to the stops that remain after a removal', async () => {
  const stops = buildDetourStops();
  await renderPlan(stops);

  await pressButton('Remove stop 2, Cedar');

  const { bounds } = screen.getByTestId('plan-map', { includeHiddenElements: true }).props;
  expect(stops.map(({ stand }) => isInBounds(stand, bounds))).toEqual([true, false, true]);
});

test('shows the totals as an estimate', async () => {
  await renderPlan(buildDetourStops());

  expect(await screen.findByText('27 mi · 47 min')).toBeOnTheScreen();
  expect(screen.getByText('Estimated driving')).toBeOnTheScreen();
});

test('shows "—" for the totals offline', async () => {
  const { adapters } = await renderPlan(buildDetourStops());
  await screen.findByText('27 mi · 47 min');

  await setOnline(adapters, false);

  expect(screen.getByTestId('plan-totals')).toHaveTextContent('—');
});

test('shows an unlisted stop without its name', async () => {
  await renderPlan([
    buildStop('Alder'),
    buildUnlistedStop(),
    buildStop('Birch', { latOffset: 0.1 }),
  ]);

  expect(getStopNames()).toEqual(['Alder', 'No longer listed', 'Birch']);
});

test('excludes an unlisted stop from the totals', async () => {
  await renderPlan([
    buildStop('Alder'),
    buildUnlistedStop(),
    buildStop('Birch', { latOffset: 0.1 }),
  ]);

  expect(await screen.findByText('9 mi · 16 min')).toBeOnTheScreen();
});

test('shows the plan with arrival times after an offline restart', async () => {
  const app = await renderPlan(buildDetourStops());

  await restartOffline(app, 'Plan');

  expect(screen.getByText('18 mi · arrive about 10:41 AM')).toBeOnTheScreen();
});

test('estimates arrivals from the position at which the plan is opened', async () => {
  const stops = [buildStop('Cedar', { latOffset: 0.2 })];
  const { adapters } = await renderPlan(stops, { screenName: 'Explore' });
  const coordinates = { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + 0.1 };
  adapters.location.requestPosition.mockResolvedValue({ status: 'granted', coordinates });

  await pressByTestId('plan-tab');

  expect(screen.getByText('9 mi · arrive about 10:15 AM')).toBeOnTheScreen();
});

test('discards an outdated position when no new one is available', async () => {
  const stops = [buildStop('Cedar', { latOffset: 0.2 })];
  const { adapters } = await renderPlan(stops, { screenName: 'Explore' });
  adapters.location.requestPosition.mockResolvedValue({ status: 'unavailable' });

  await pressByTestId('plan-tab');

  expect(screen.getByText('Starting point')).toBeOnTheScreen();
});

test('does not make the first request for the position', async () => {
  const { adapters } = await renderPlan(buildDetourStops());

  expect(adapters.location.requestPosition).not.toHaveBeenCalled();
});

test('warns when a stand closes before the arrival', async () => {
  const hours = buildDailyHours('08:00', '10:15');

  await renderPlan([buildStop('Alder'), buildStop('Birch', { latOffset: 0.1, hours })]);

  expect(screen.getByText('Closes before you arrive')).toBeOnTheScreen();
});

test('says to bring cash for the stops that take nothing else', async () => {
  await renderPlan([
    buildStop('Alder', { payment: ['cash'] }),
    buildStop('Birch', { payment: ['honor_box'] }),
    buildStop('Cedar', { payment: ['card'] }),
  ]);

  expect(screen.getByText('Bring cash: 2 stops don’t take cards.')).toBeOnTheScreen();
});

test('opens directions to the first remaining stop', async () => {
  const stops = [buildStop('Alder', { visited: true }), buildUnlistedStop(), buildStop('Birch')];
  const { adapters } = await renderPlan(stops);

  await pressButton('Directions to next stop');

  expect(adapters.externalLinks.openDirections).toHaveBeenCalledWith(stops[2].stand);
});

test('offers no directions once every stop is visited', async () => {
  await renderPlan([buildStop('Alder', { visited: true })]);

  expect(screen.getByText('That’s every stop for today.')).toBeOnTheScreen();
  expect(screen.queryByText('Directions to next stop')).toBeNull();
});

test('starts an empty plan at local midnight', async () => {
  jest.setSystemTime(new Date(2027, 5, 5, 23, 59));
  await renderPlan([buildStop('Alder')]);
  expect(getStopNames()).toEqual(['Alder']);

  await advanceClock(60_000);

  expect(screen.getByText('Add stands from Explore.')).toBeOnTheScreen();
});
