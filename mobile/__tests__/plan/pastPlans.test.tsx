import { screen } from '@testing-library/react-native';
import { selectPastPlans } from '../../src/utils/plan/planDates';
import { buildPage, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { TODAY } from '../support/fixedClock';
import { buildStop } from '../support/planBuilders';
import { renderScreen } from '../support/renderScreen';

async function renderPastPlans(plans) {
  const api = createFakeApi();
  api.setResponse('GET /plans', buildPage(plans));
  await renderScreen('PastPlans', { api, user: buildUser() });
}

test('selects the 7 days before today', () => {
  const dates = [TODAY, '2027-06-04', '2027-05-29', '2027-05-28'];
  const plans = dates.map((date) => ({ date, stops: [buildStop('Alder')] }));

  expect(selectPastPlans(plans, TODAY)).toEqual([plans[1], plans[2]]);
});

test('omits a plan whose stops were all removed', async () => {
  await renderPastPlans([{ date: '2027-06-04', stops: [] }]);

  expect(screen.getByText('No past plans')).toBeOnTheScreen();
});

test('shows the day and the visited count of a past plan', async () => {
  const stops = [buildStop('Alder', { visited: true }), buildStop('Birch')];

  await renderPastPlans([{ date: '2027-06-04', stops }]);

  expect(screen.getByText('Friday, June 4')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 stops visited')).toBeOnTheScreen();
});

test('offers no control that edits a past plan', async () => {
  await renderPastPlans([{ date: '2027-06-04', stops: [buildStop('Alder')] }]);

  expect(screen.getByText('Alder')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: /Remove|Optimise/ })).toBeNull();
});
