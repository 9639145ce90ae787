import { screen } from '@testing-library/react-native';
import { buildPage, buildSubmission, buildUser } from '../support/builders';
import { advanceClock } from '../support/fixedClock';
import {
  EGG_STAND,
  getMarkerLabels,
  pressAndSettle,
  renderExplore,
  toggleChip,
} from './renderExplore';

const SUBMISSION = buildSubmission({
  id: EGG_STAND.id,
  standId: EGG_STAND.id,
  standName: EGG_STAND.name,
  pendingStand: EGG_STAND,
});

function renderWithSubmission() {
  const responses = { 'GET /me/submissions': buildPage([SUBMISSION]) };
  return renderExplore({ stands: [], user: buildUser(), responses });
}

test('marks the pin of a pending stand', async () => {
  await renderWithSubmission();

  expect(screen.getByTestId('stand-marker')).toHaveTextContent(/pending/);
});

test('marks the row of a pending stand', async () => {
  await renderWithSubmission();

  await pressAndSettle('Show list');

  expect(screen.getByTestId('stand-card')).toHaveTextContent(/pending/);
});

test('applies the filters to a pending stand', async () => {
  await renderWithSubmission();

  await toggleChip('Honey');

  expect(getMarkerLabels()).toEqual([]);
});

test('refreshes the area when a pending stand is approved', async () => {
  const { api } = await renderWithSubmission();
  const approvedSubmission = { ...SUBMISSION, status: 'approved', pendingStand: null };
  api.setResponse('GET /me/submissions', buildPage([approvedSubmission]));
  api.setResponse('GET /stands', buildPage([EGG_STAND]));

  await advanceClock(5000);

  expect(await screen.findByLabelText(EGG_STAND.name)).not.toHaveTextContent(/pending/);
});
