import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { attachPhoto, pressButton, setOnline } from '../support/interactions';
import { renderStand } from '../support/renderScreen';

async function fillClaim(statement = 'I run this stand.') {
  const app = await renderStand({}, { user: buildUser() });
  await pressButton('I own this stand');
  fireEvent.changeText(screen.getByTestId('claim-statement-input'), statement);
  await advanceClock();
  return app;
}

test('requires a statement', async () => {
  await fillClaim('  ');

  await pressButton('Submit claim');

  expect(await screen.findByText('Tell us how you’re connected to this stand.')).toBeOnTheScreen();
});

test('sends the statement', async () => {
  const { api, stand } = await fillClaim('I run this stand.');

  await pressButton('Submit claim');

  const { body } = api.getLastRequest('POST /claims');
  expect(body).toMatchObject({ standId: stand.id, statement: 'I run this stand.' });
});

test('uploads the proof photo with the claim’s id', async () => {
  const { adapters, api } = await fillClaim();
  await attachPhoto();

  await pressButton('Submit claim');

  const { uploadFile } = adapters.fileUploader;
  const { body } = api.getLastRequest('POST /claims');
  expect(uploadFile.mock.calls[0][0].fields.claimId).toBe(body.id);
});

test('keeps the statement when the user declines to discard it', async () => {
  const { adapters } = await fillClaim('I run this stand.');
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Close');

  expect(screen.getByDisplayValue('I run this stand.')).toBeOnTheScreen();
});

test('shows an offline claim as queued', async () => {
  const { adapters } = await fillClaim();
  await setOnline(adapters, false);

  await pressButton('Submit claim');

  expect(await screen.findByText('Your claim is queued')).toBeOnTheScreen();
});

test('shows a pending claim in place of "I own this stand"', async () => {
  const standId = randomUUID();
  const claim = { id: randomUUID(), submissionType: 'claim', standId, status: 'pending' };
  const api = createFakeApi();
  api.setResponse('GET /me/submissions', buildPage([claim]));

  await renderStand({ id: standId }, { api, user: buildUser() });

  expect(await screen.findByText('Your claim is pending')).toBeOnTheScreen();
  expect(screen.queryByText('I own this stand')).toBeNull();
});
