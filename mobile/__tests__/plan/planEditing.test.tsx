import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { pressButton, pressByRole, setOnline } from '../support/interactions';
import { buildDetourStops, buildStop } from '../support/planBuilders';
import { getLastSentStops, getStopNames, renderPlan } from './renderPlan';

function toggleVisited() {
  return pressByRole('checkbox');
}

describe('Optimise order', () => {
  test('updates the totals', async () => {
    await renderPlan(buildDetourStops());

    await pressButton('Optimise order');

    expect(await screen.findByText('18 mi · 32 min')).toBeOnTheScreen();
  });

  test('reorders the stops offline', async () => {
    const { adapters } = await renderPlan(buildDetourStops());
    await setOnline(adapters, false);

    await pressButton('Optimise order');

    expect(getStopNames()).toEqual(['Alder', 'Birch', 'Cedar']);
  });

  test('can be undone', async () => {
    await renderPlan(buildDetourStops());
    await pressButton('Optimise order');

    await pressButton('Undo');

    expect(getStopNames()).toEqual(['Alder', 'Cedar', 'Birch']);
  });

  test('says that the order is already the shortest instead of writing it', async () => {
    const { api } = await renderPlan([buildStop('Alder'), buildStop('Birch', { latOffset: 0.1 })]);

    await pressButton('Optimise order');

    expect(screen.getByText('This order is already the shortest.')).toBeOnTheScreen();
    expect(getLastSentStops(api)).toBeUndefined();
  });
});

test('moves a stop with an accessibility action', async () => {
  await renderPlan(buildDetourStops());

  fireEvent(screen.getByText('Alder'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceClock();

  expect(getStopNames()).toEqual(['Cedar', 'Alder', 'Birch']);
});

test('sends a stop that is marked visited', async () => {
  const stop = buildStop('Alder');
  const { api } = await renderPlan([stop]);

  await toggleVisited();

  expect(getLastSentStops(api)).toEqual([{ standId: stop.standId, order: 0, visited: true }]);
});

test('offers the check-in after a stop is marked visited', async () => {
  await renderPlan([buildStop('Alder')]);
  await toggleVisited();

  await pressButton('Check in');

  expect(screen.getByRole('heading', { name: /check.?in/i })).toBeOnTheScreen();
});

test('unmarks a visited stop without offering the check-in', async () => {
  await renderPlan([buildStop('Alder', { visited: true })]);

  await toggleVisited();

  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('applies both of two removals that start before either is stored', async () => {
  const stops = buildDetourStops();
  const { api } = await renderPlan(stops);

  fireEvent.press(screen.getByRole('button', { name: 'Remove stop 1, Alder' }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove stop 2, Cedar' }));
  await advanceClock();

  expect(getLastSentStops(api)).toEqual([{ standId: stops[2].standId, order: 0, visited: false }]);
});

test('restores a removed stop at its index with Undo', async () => {
  await renderPlan(buildDetourStops());
  await pressButton('Remove stop 2, Cedar');
  expect(getStopNames()).toEqual(['Alder', 'Birch']);

  await pressButton('Undo');

  expect(getStopNames()).toEqual(['Alder', 'Cedar', 'Birch']);
});

test('sends offline edits after reconnecting', async () => {
  const { adapters, api } = await renderPlan(buildDetourStops());
  await setOnline(adapters, false);
  await pressButton('Remove stop 1, Alder');
  await pressButton('Remove stop 1, Cedar');

  await setOnline(adapters, true);

  expect(getLastSentStops(api)).toHaveLength(1);
});

test('shows the previous plan when the API refuses an edit', async () => {
  const { api } = await renderPlan(buildDetourStops());
  api.setResponse('PUT /plans/:date', buildErrorResponse('plan_read_only'));

  await pressButton('Remove stop 1, Alder');

  expect(screen.getByTestId('toast')).toHaveTextContent(/Not sent/);
  expect(getStopNames()).toEqual(['Alder', 'Cedar', 'Birch']);
});
