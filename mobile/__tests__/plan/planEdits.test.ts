import {
  createStop,
  insertStop,
  optimizeStops,
  shiftStop,
  sortStops,
} from '../../src/utils/plan/planEdits';
import { getStopName } from '../../src/utils/plan/planText';
import { buildStandDetail } from '../support/builders';
import {
  buildDetourStops,
  buildFullPlanStops,
  buildStop,
  buildUnlistedStop,
} from '../support/planBuilders';

test('a new stop keeps the payment methods and no other detail field', () => {
  const { stand } = createStop(buildStandDetail({ payment: ['cash'] }));

  expect(stand.payment).toEqual(['cash']);
  expect(stand).not.toHaveProperty('address');
});

test('insertStop ignores a stand that is already planned', () => {
  const stops = buildDetourStops();

  expect(insertStop(stops, stops[1])).toBe(stops);
});

test('insertStop ignores a sixteenth stop', () => {
  const stops = buildFullPlanStops();

  expect(insertStop(stops, buildStop('Extra'))).toBe(stops);
});

test.each([
  [0, -1, ['Alder', 'Cedar', 'Birch']],
  [0, 1, ['Cedar', 'Alder', 'Birch']],
  [2, -1, ['Alder', 'Birch', 'Cedar']],
  [2, 1, ['Alder', 'Cedar', 'Birch']],
])('shiftStop moves index %i by %i within the plan', (index, offset, expectedNames) => {
  const stops = buildDetourStops();

  expect(shiftStop(stops, stops[index].standId, offset).map(getStopName)).toEqual(expectedNames);
});

test('sortStops puts a stop that standIds omits last', () => {
  const [alder, cedar, birch] = buildDetourStops();

  expect(sortStops([alder, cedar, birch], [birch.standId, cedar.standId])).toEqual([
    birch,
    cedar,
    alder,
  ]);
});

test('sortStops does not restore a removed stop', () => {
  const [alder, cedar] = buildDetourStops();

  expect(sortStops([alder], [cedar.standId, alder.standId])).toEqual([alder]);
});

describe('optimizeStops', () => {
  test('keeps the first stop first although another start is shorter', () => {
    const stops = [
      buildStop('Middle', { latOffset: 0.1 }),
      buildStop('North', { latOffset: 0.4 }),
      buildStop('South'),
    ];

    expect(optimizeStops(stops).map(getStopName)).toEqual(['Middle', 'South', 'North']);
  });

  test('returns the same array when the order is the shortest', () => {
    const stops = optimizeStops(buildDetourStops());

    expect(optimizeStops(stops)).toBe(stops);
  });

  test('continues from the last visited stop', () => {
    const stops = [
      buildStop('Alder', { visited: true }),
      buildStop('Birch', { latOffset: 0.1 }),
      buildStop('Dogwood', { latOffset: 0.3, visited: true }),
      buildStop('Cedar', { latOffset: 0.2 }),
    ];

    expect(optimizeStops(stops).map(getStopName)).toEqual(['Alder', 'Dogwood', 'Cedar', 'Birch']);
  });

  test('leaves an unlisted stop at its index', () => {
    const [alder, cedar, birch] = buildDetourStops();
    const unlisted = buildUnlistedStop();

    expect(optimizeStops([alder, unlisted, cedar, birch])).toEqual([alder, unlisted, birch, cedar]);
  });
});
