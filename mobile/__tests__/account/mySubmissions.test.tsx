import { screen } from '@testing-library/react-native';
import { buildPage, buildSubmission, buildUser } from '../support/builders';
import { createFakeApi, dropConnection } from '../support/fakeApi';
import { advanceClock, NOW } from '../support/fixedClock';
import { pressButton } from '../support/interactions';
import { buildStandWrite, createAdaptersWithQueue } from '../support/queuedWrites';
import { renderScreen } from '../support/renderScreen';

async function renderSubmission(submission) {
  const api = createFakeApi();
  api.setResponse('GET /me/submissions', buildPage([submission]));
  await renderScreen('MySubmissions', { api, user: buildUser() });
  await screen.findByTestId('submission-card');
  return api;
}

test('shows the empty state', async () => {
  await renderScreen('MySubmissions', { user: buildUser() });

  expect(await screen.findByText('Nothing submitted yet')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Pending'],
  ['approved', 'Approved'],
  ['rejected', 'Not accepted'],
  ['hidden', 'No longer listed'],
  ['merged', 'Merged'],
])('labels status %s as "%s"', async (status, expectedLabel) => {
  await renderSubmission(buildSubmission({ status }));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['held', { heldAt: NOW.toISOString() }],
  ['rejected', { status: 'rejected' }],
])('shows the reason of a %s submission', async (_stage, fields) => {
  await renderSubmission(buildSubmission({ ...fields, checkReason: 'The pin is near water.' }));

  expect(screen.getByText('The pin is near water.')).toBeOnTheScreen();
});

test('labels a queued stand as waiting to send', async () => {
  const user = buildUser();
  const api = createFakeApi();
  api.setResponse('POST /stands', dropConnection);
  const adapters = await createAdaptersWithQueue(user, [buildStandWrite()]);

  await renderScreen('MySubmissions', { adapters, api, user });

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('polls while a check is running', async () => {
  const submission = buildSubmission();
  const api = await renderSubmission(submission);
  api.setResponse('GET /me/submissions', buildPage([{ ...submission, status: 'approved' }]));

  await advanceClock(10_000);

  expect(screen.getByText('Approved')).toBeOnTheScreen();
});

test('does not poll for a pending claim', async () => {
  const api = await renderSubmission(buildSubmission({ submissionType: 'claim' }));
  const requestCount = api.getRequests('GET /me/submissions').length;

  await advanceClock(10_000);

  expect(api.getRequests('GET /me/submissions')).toHaveLength(requestCount);
});

test('deletes the user’s photo', async () => {
  const photo = buildSubmission({ submissionType: 'photo', status: 'approved' });
  const api = await renderSubmission(photo);

  await pressButton('Delete photo');

  expect(api.getRequests(`DELETE /photos/${photo.id}`)).toHaveLength(1);
});
