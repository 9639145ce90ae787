import { screen } from '@testing-library/react-native';
import { buildCluster, buildDailyHours, buildPage, buildStand } from '../support/builders';
import { withholdResponse } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { setOnline } from '../support/interactions';
import {
  EGG_STAND,
  getLastListQuery,
  getMarkerLabels,
  HONEY_STAND,
  pressAndSettle,
  renderExplore,
  toggleChip,
} from './renderExplore';

const MINUTE_MS = 60_000;

test('sends every selected category', async () => {
  const { api } = await renderExplore();

  await toggleChip('Eggs');
  await toggleChip('Honey');

  expect(getLastListQuery(api).goods).toBe('eggs,honey');
});

test('applies a category before the response arrives', async () => {
  const { api } = await renderExplore();
  api.setResponse('GET /stands', withholdResponse);

  await toggleChip('Honey');

  expect(getMarkerLabels()).toEqual([HONEY_STAND.name]);
});

test('offers to clear filters that hide every stand', async () => {
  const getPage = ({ query }) => buildPage(query.goods ? [] : [EGG_STAND]);
  await renderExplore({ responses: { 'GET /stands': getPage } });
  await toggleChip('Firewood');

  await pressAndSettle('Clear filters');

  expect(getMarkerLabels()).toEqual([EGG_STAND.name]);
});

describe('Open now', () => {
  test('sends the local time', async () => {
    const { api } = await renderExplore();

    await toggleChip('Open now');

    expect(getLastListQuery(api)).toMatchObject({ openNow: 'true', localTime: '2027-06-05T10:00' });
  });

  test('requests the area again when the minute changes', async () => {
    const { api } = await renderExplore();
    await toggleChip('Open now');

    await advanceClock(MINUTE_MS);

    expect(getLastListQuery(api).localTime).toBe('2027-06-05T10:01');
  });

  test('removes a stand at its closing time without a response', async () => {
    const stand = buildStand({ hours: buildDailyHours('08:00', '10:01') });
    const { api } = await renderExplore({ stands: [stand] });
    await toggleChip('Open now');
    expect(getMarkerLabels()).toEqual([stand.name]);
    api.setResponse('GET /stands', withholdResponse);

    await advanceClock(MINUTE_MS);

    expect(getMarkerLabels()).toEqual([]);
  });

  test('adds a stand at its opening time while offline', async () => {
    const stand = buildStand({ hours: buildDailyHours('10:01', '18:00') });
    const { adapters } = await renderExplore({ stands: [stand] });
    await setOnline(adapters, false);
    await toggleChip('Open now');
    expect(getMarkerLabels()).toEqual([]);

    await advanceClock(MINUTE_MS);

    expect(getMarkerLabels()).toEqual([stand.name]);
  });

  test('offers the stands with unknown hours', async () => {
    const openStand = buildStand({ hours: buildDailyHours('08:00', '18:00') });
    const responses = {
      'GET /stands': ({ query }) => buildPage(query.hoursUnknown ? [HONEY_STAND] : [openStand]),
      'GET /stands/clusters': ({ query }) =>
        buildPage(query.hoursUnknown ? [buildCluster(2), buildCluster(3)] : []),
    };
    await renderExplore({ responses });
    await toggleChip('Open now');
    await pressAndSettle('Show list');

    await pressAndSettle('5 more with unknown hours');

    expect(screen.getByTestId('stand-card')).toHaveTextContent(/Thistle Apiary/);
  });

  test('counts cached stands with unknown hours while offline', async () => {
    const { adapters } = await renderExplore();
    await setOnline(adapters, false);

    await toggleChip('Open now');

    expect(screen.getByText('Show 2 with unknown hours')).toBeOnTheScreen();
  });
});
