import { screen } from '@testing-library/react-native';
import { buildPage, buildPhoto, buildReport, buildStand, buildUser } from '../support/builders';
import { buildErrorResponse, createFakeApi, dropConnection } from '../support/fakeApi';
import { enterText, pressButton, pressByRole, setOnline } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const STAND = buildStand({ name: 'Birch Hollow Farm' });
const OTHER_STAND = buildStand({ name: 'Birch Hollow Eggs' });

function renderReport({ target = {}, reports = [] } = {}) {
  const api = createFakeApi();
  api.setResponse('GET /stands', buildPage([STAND, OTHER_STAND]));
  api.setResponse('GET /me/reports', buildPage(reports));
  const params = { stand: STAND, targetType: 'stand', targetId: STAND.id, ...target };
  return renderScreen('Report', { params, api, user: buildUser() });
}

async function submitReport(reasonLabel = 'Unsafe') {
  await pressByRole('radio', reasonLabel);
  await pressButton('Submit report');
}

async function submitDuplicateReport() {
  await pressByRole('radio', 'Duplicate');
  await pressByRole('radio', OTHER_STAND.name);
  await pressButton('Submit report');
}

test('requires a reason', async () => {
  await renderReport();

  await pressButton('Submit report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('sends the reason and the note', async () => {
  const { api } = await renderReport();
  await enterText('Note (optional)', 'The dog is loose.');

  await submitReport('Unsafe');

  const { body } = api.getLastRequest('POST /reports');
  expect(body).toMatchObject({ targetId: STAND.id, reason: 'unsafe', note: 'The dog is loose.' });
});

test('refuses a note of 501 characters', async () => {
  await renderReport();
  await enterText('Note (optional)', 'a'.repeat(501));

  await submitReport();

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
});

test('says that owners see the note of an incorrect report', async () => {
  await renderReport();

  await pressByRole('radio', 'Incorrect');

  expect(screen.getByText(/owners will see your note, without your name/)).toBeOnTheScreen();
});

test('keeps the note when the user declines to discard it', async () => {
  const { adapters } = await renderReport();
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);
  await enterText('Note (optional)', 'The dog is loose.');

  await pressButton('Close');

  expect(screen.getByDisplayValue('The dog is loose.')).toBeOnTheScreen();
});

test('replaces the form when the user has an open report on the target', async () => {
  await renderReport({ reports: [buildReport({ standId: STAND.id })] });

  expect(await screen.findByText('You’ve already reported this')).toBeOnTheScreen();
});

describe('a duplicate', () => {
  test('requires the other stand', async () => {
    await renderReport();

    await submitReport('Duplicate');

    expect(await screen.findByText('Choose the other stand.')).toBeOnTheScreen();
  });

  test('cannot be of the reported stand itself', async () => {
    await renderReport();

    await pressByRole('radio', 'Duplicate');

    expect(await screen.findByTestId('nearby-stand-picker')).not.toHaveTextContent(/Hollow Farm/);
  });

  test('can be of a stand beyond the nearest five', async () => {
    const { api } = await renderReport();
    const nearStands = Array.from({ length: 5 }, () => buildStand());
    const farStand = buildStand({ name: 'Quarry Road Flowers', lat: STAND.lat + 0.02 });
    api.setResponse('GET /stands', buildPage([...nearStands, farStand]));
    await pressByRole('radio', 'Duplicate');

    await pressButton('Show more stands');

    expect(screen.getByRole('radio', { name: farStand.name })).toBeOnTheScreen();
  });

  test('is sent with the chosen stand', async () => {
    const { api } = await renderReport();

    await submitDuplicateReport();

    expect(api.getLastRequest('POST /reports').body.duplicateOfId).toBe(OTHER_STAND.id);
  });

  test('targets the stand when it is reported from a photo', async () => {
    const target = { targetType: 'photo', targetId: buildPhoto().id };
    const { api } = await renderReport({ target });

    await submitDuplicateReport();

    const { body } = api.getLastRequest('POST /reports');
    expect(body).toMatchObject({ targetType: 'stand', targetId: STAND.id });
  });
});

describe('the confirmation', () => {
  test('says that an accepted report was sent', async () => {
    await renderReport();

    await submitReport();

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  test('says that an offline report is queued', async () => {
    const { adapters } = await renderReport();
    await setOnline(adapters, false);

    await submitReport();

    expect(await screen.findByText('Report queued')).toBeOnTheScreen();
  });

  test('does not say "sent" after a dropped request', async () => {
    const { api } = await renderReport();
    api.setResponse('POST /reports', dropConnection);

    await submitReport();

    expect(api.getRequests('POST /reports')).toHaveLength(1);
    expect(screen.getByText('Sending your report')).toBeOnTheScreen();
  });

  test('says that a refused report was not sent', async () => {
    const { api } = await renderReport();
    api.setResponse('POST /reports', buildErrorResponse('quota_exceeded'));

    await submitReport();

    expect(await screen.findByText('Report not sent')).toBeOnTheScreen();
  });

  test('closes without asking to discard the note', async () => {
    const { adapters } = await renderReport();
    await enterText('Note (optional)', 'The dog is loose.');
    await submitReport();

    await pressButton('Done');

    expect(screen.queryByText('Done')).toBeNull();
    expect(adapters.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});
