import { screen } from '@testing-library/react-native';
import { buildPage, buildReport, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

function renderReports(reports) {
  const api = createFakeApi();
  api.setResponse('GET /me/reports', buildPage(reports));
  return renderScreen('MyReports', { api, user: buildUser() });
}

test.each([
  ['open', 'unsafe', /In review.*A moderator will look at it/],
  ['resolved', 'duplicate', /Resolved.*dealt with/],
  ['dismissed', 'unsafe', /Dismissed.*made no change/],
])('shows the outcome for status %s and reason %s', async (status, reason, expectedText) => {
  await renderReports([buildReport({ status, reason })]);

  expect(await screen.findByTestId('own-report-card')).toHaveTextContent(expectedText);
});

test('names the stand of a reported photo', async () => {
  await renderReports([buildReport({ targetType: 'photo', standName: 'Quarry Road Flowers' })]);

  expect(await screen.findByText('Photo of Quarry Road Flowers')).toBeOnTheScreen();
});

test('does not link to a stand that is no longer listed', async () => {
  await renderReports([buildReport({ standName: null })]);

  expect(await screen.findByText('A stand that is no longer listed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /no longer listed/ })).toBeNull();
});

test('has an empty state', async () => {
  await renderReports([]);

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});
