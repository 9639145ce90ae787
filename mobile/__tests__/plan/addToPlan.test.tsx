import { screen } from '@testing-library/react-native';
import { buildPage, buildStandDetail, buildUser } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { dropConnection, withholdResponse } from '../support/fakeApi';
import { advanceClock, TODAY } from '../support/fixedClock';
import { completeSignIn, pressButton, setOnline } from '../support/interactions';
import { buildFullPlanStops, buildStop } from '../support/planBuilders';
import { renderStand } from '../support/renderScreen';
import { createPlanApi, getLastSentStops, getStopNames } from './renderPlan';

const ADD_LABEL = "Add to today's plan";
const stand = buildStandDetail({ name: 'Quarry Road Flowers' });

function renderWithApi(api, user = buildUser()) {
  return renderStand(stand, { api, user });
}

function getSentStandIds(api) {
  return getLastSentStops(api)?.map((stop) => stop.standId);
}

test('adds the stand after the planned stops', async () => {
  const stop = buildStop('Alder');
  const { api } = await renderWithApi(createPlanApi([stop], [stand]));

  await pressButton(ADD_LABEL);

  expect(getSentStandIds(api)).toEqual([stop.standId, stand.id]);
});

test('changes its label offline', async () => {
  const { adapters } = await renderWithApi(createPlanApi([], [stand]));
  await setOnline(adapters, false);

  await pressButton(ADD_LABEL);

  expect(screen.getByRole('button', { name: 'In plan' })).toBeOnTheScreen();
});

test('removes a planned stand', async () => {
  const { api } = await renderWithApi(createPlanApi([], [stand]));
  await pressButton(ADD_LABEL);

  await pressButton('In plan');

  expect(getSentStandIds(api)).toEqual([]);
});

test('opens the plan from the confirmation', async () => {
  await renderWithApi(createPlanApi([], [stand]));
  await pressButton(ADD_LABEL);

  await pressButton('View plan');

  expect(getStopNames()).toEqual([stand.name]);
});

test('explains the limit instead of adding a sixteenth stop', async () => {
  const { api } = await renderWithApi(createPlanApi(buildFullPlanStops(), [stand]));

  await pressButton(ADD_LABEL);

  expect(screen.getByTestId('toast')).toHaveTextContent(/full at 15 stops/);
  expect(getSentStandIds(api)).toBeUndefined();
});

test('is busy while it waits for the plan', async () => {
  const api = createPlanApi([], [stand]);
  api.setResponse('GET /plans', withholdResponse);
  await renderWithApi(api);

  await pressButton(ADD_LABEL);

  expect(screen.getByRole('button', { name: ADD_LABEL })).toBeBusy();
});

test('does not replace a plan that could not be loaded', async () => {
  const api = createPlanApi([], [stand]);
  api.setResponse('GET /plans', dropConnection);
  await renderWithApi(api);

  await pressButton(ADD_LABEL);
  await advanceClock(3000);

  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t load today’s plan/);
  expect(getSentStandIds(api)).toBeUndefined();
});

test('waits for the plan of a guest who signs in, and adds the stand to it', async () => {
  const stop = buildStop('Alder');
  const api = createPlanApi([stop], [stand]);
  const plansResponse = createDeferred();
  api.setResponse('GET /plans', () => plansResponse.promise);
  await renderWithApi(api, null);
  await pressButton(ADD_LABEL);
  await completeSignIn(api);

  plansResponse.resolve(buildPage([{ date: TODAY, stops: [stop] }]));
  await advanceClock();

  expect(getSentStandIds(api)).toEqual([stop.standId, stand.id]);
});
