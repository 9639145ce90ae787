import { MAX_PLAN_STOPS } from '@wayside/core';
import { expect, test as baseTest } from './support/fixtures';
import { offsetPosition } from './support/positions';
import { dragByTouch, getCenter } from './support/touch';

/** The shortest order is Alder, Birch, Cedar. */
const DETOUR_STOPS = [
  { name: 'Alder Farm', eastMeters: 0 },
  { name: 'Cedar Farm', eastMeters: 20_000 },
  { name: 'Birch Farm', eastMeters: 10_000 },
];

const test = baseTest.extend({
  /** Opens the Plan tab of a new user whose plan has `stops`. */
  openPlan: ({ api, builders, deviceZone, emptyPosition, openApp }, provide) =>
    provide(async (stops) => {
      const user = await api.createUser();
      const { date } = deviceZone;
      const stands = await Promise.all(
        stops.map(({ name, eastMeters }) =>
          builders.createStand({ name, ...offsetPosition(emptyPosition, { eastMeters }) }),
        ),
      );
      const body = { stops: stands.map(({ id }, order) => ({ standId: id, order })) };
      await api.fetchJson('PUT', `/plans/${date}`, { user, body });

      async function fetchStoredNames() {
        const plan = await api.fetchJson('GET', `/plans/${date}`, { user });
        return plan.stops.map((stop) => stop.stand.name);
      }

      const page = await openApp({ user, position: emptyPosition });
      await page.getByTestId('plan-tab').tap();
      await expect(page.getByTestId('plan-totals')).toContainText('mi');
      return { page, fetchStoredNames };
    }),
});

test('Optimise order reorders the stops after the first and updates the totals', async ({
  openPlan,
}) => {
  const expectedNames = ['Alder Farm', 'Birch Farm', 'Cedar Farm'];
  const { page, fetchStoredNames } = await openPlan(DETOUR_STOPS);
  await expect(page.getByTestId('plan-totals')).toHaveText('24 mi · 43 min');

  await page.getByRole('button', { name: 'Optimise order' }).tap();

  await expect(page.getByTestId('stop-name')).toHaveText(expectedNames);
  await expect(page.getByTestId('plan-totals')).toHaveText('16 mi · 28 min');
  await expect.poll(fetchStoredNames).toEqual(expectedNames);
});

test('a touch drag reorders the stops', async ({ openPlan }) => {
  const expectedNames = ['Birch Farm', 'Alder Farm', 'Cedar Farm'];
  const { page, fetchStoredNames } = await openPlan(DETOUR_STOPS);
  const handles = page.getByTestId('stop-handle');
  const firstCenter = await getCenter(handles.first());
  const lastCenter = await getCenter(handles.last());

  await dragByTouch(handles.last(), { y: firstCenter.y - lastCenter.y });

  await expect(page.getByTestId('stop-name')).toHaveText(expectedNames);
  await expect.poll(fetchStoredNames).toEqual(expectedNames);
});

test('dragging a stop to the bottom edge scrolls a full plan', async ({ openPlan }) => {
  const stops = Array.from({ length: MAX_PLAN_STOPS }, (_, index) => ({
    name: `Farm ${index + 1}`,
    eastMeters: index * 1000,
  }));
  const { page } = await openPlan(stops);
  const plan = page.getByTestId('today-plan');
  const handle = page.getByTestId('stop-handle').first();
  const { y, height } = await plan.boundingBox();

  await dragByTouch(handle, { y: y + height - (await getCenter(handle)).y });

  await expect(page.getByTestId('stop-name').first()).toHaveText('Farm 2');
  expect(await plan.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
});
