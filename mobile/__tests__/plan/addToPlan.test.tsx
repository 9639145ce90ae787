import { screen } from '@testing-library/react-native';
import { buildPage, buildStandDetail, buildUser } from '../support/builders';
import { dropConnection, withholdResponse } from '../support/fakeApi';
import { advanceClock, setUpFixedClock, TODAY } from '../support/fixedClock';
import { pressButton } from '../support/interactions';
import { renderScreen, setOnline } from '../support/renderScreen';
import { completeSignIn } from '../following/followingSupport';
import {
  buildFullPlanStops,
  buildStop,
  createPlanApi,
  getLastSentStops,
  getStopNames,
} from './planSupport';

const ADD_LABEL = "Add to today's plan";
const stand = buildStandDetail({ name: 'Quarry Road Flowers' });

setUpFixedClock();

async function renderStand(api, user = buildUser()) {
  const app = await renderScreen('StandDetail', { params: { standId: stand.id }, api, user });
  await advanceClock();
  return app;
}

function getSentStandIds(api) {
  return getLastSentStops(api)?.map((stop) => stop.standId);
}

test('adds the stand after the planned stops', async () => {
  const stop = buildStop('Alder');
  const { api } = await renderStand(createPlanApi([stop], [stand]));

  await pressButton(ADD_LABEL);

  expect(getSentStandIds(api)).toEqual([stop.standId, stand.id]);
});

test('changes its label offline', async () => {
  const { adapters } = await renderStand(createPlanApi([], [stand]));
  await setOnline(adapters, false);

  await pressButton(ADD_LABEL);

  expect(screen.getByRole('button', { name: 'In plan' })).toBeOnTheScreen();
});

test('removes a planned stand', async () => {
  const { api } = await renderStand(createPlanApi([], [stand]));
  await pressButton(ADD_LABEL);

  await pressButton('In plan');

  expect(getSentStandIds(api)).toEqual([]);
});

test('opens the plan from the confirmation', async () => {
  await renderStand(createPlanApi([], [stand]));
  await pressButton(ADD_LABEL);

  await pressButton('View plan');

  expect(getStopNames()).toEqual([stand.name]);
});

test('explains the limit instead of adding a sixteenth stop', async () => {
  const { api } = await renderStand(createPlanApi(buildFullPlanStops(), [stand]));

  await pressButton(ADD_LABEL);

  expect(screen.getByTestId('toast')).toHaveTextContent(/full at 15 stops/);
  expect(getSentStandIds(api)).toBeUndefined();
});

test('is busy while it waits for the plan', async () => {
  const api = createPlanApi([], [stand]);
  api.setResponse('GET /plans', withholdResponse);
  await renderStand(api);

  await pressButton(ADD_LABEL);

  expect(screen.getByRole('button', { name: ADD_LABEL })).toBeBusy();
});

test('does not replace a plan that could not be loaded', async () => {
  const api = createPlanApi([], [stand]);
  api.setResponse('GET /plans', dropConnection);
  await renderStand(api);

  await pressButton(ADD_LABEL);
  await advanceClock(3000);

  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t load today’s plan/);
  expect(getSentStandIds(api)).toBeUndefined();
});

test('waits for the plan of a guest who signs in, and adds the stand to it', async () => {
  const stop = buildStop('Alder');
  const api = createPlanApi([stop], [stand]);
  let resolvePlans;
  const plansResponse = new Promise((resolve) => (resolvePlans = resolve));
  api.setResponse('GET /plans', () => plansResponse);
  await renderStand(api, null);
  await pressButton(ADD_LABEL);
  await completeSignIn(api);

  resolvePlans(buildPage([{ date: TODAY, stops: [stop] }]));
  await advanceClock();

  expect(getSentStandIds(api)).toEqual([stop.standId, stand.id]);
});
