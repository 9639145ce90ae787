import { screen } from '@testing-library/react-native';
import { buildGoodsItem, buildOwnedStand, buildPage, buildStand } from '../support/builders';
import { enterText, pressButton, pressByRole, setOnline } from '../support/interactions';
import { renderAsOwner } from './renderAsOwner';

const STAND_ROUTE = 'PATCH /stands/:id';

function renderForm(standFields = {}) {
  return renderAsOwner('EditStand', buildOwnedStand(standFields));
}

async function saveChanges(api) {
  await pressButton('Save changes');
  return api.getRequestBodies(STAND_ROUTE);
}

test('shows no form to a non-owner', async () => {
  await renderAsOwner('EditStand', buildOwnedStand(), { standId: buildStand().id });

  expect(await screen.findByText('Only its owner can edit this stand')).toBeOnTheScreen();
  expect(screen.queryByText('Save changes')).toBeNull();
});

test.each([
  ['checkbox', 'Honor box', { payment: ['honor_box'] }],
  ['checkbox', 'Maple', { categories: ['eggs', 'maple'] }],
  ['switch', /Self-serve/, { selfServe: true }],
  [
    'radio',
    'Open 24 hours',
    { hours: expect.objectContaining({ 0: [{ open: '00:00', close: '24:00' }] }) },
  ],
])('sends only the field of the %s %s', async (role, name, expectedPatch) => {
  const { api } = await renderForm();

  await pressByRole(role, name);

  expect(await saveChanges(api)).toEqual([expectedPatch]);
});

test('sends null for a cleared note', async () => {
  const { api } = await renderForm({ parkingNote: 'Gravel' });

  await enterText('Parking note', '');

  expect(await saveChanges(api)).toEqual([{ parkingNote: null }]);
});

test('sends nothing for an untouched form', async () => {
  const { api } = await renderForm({
    address: '',
    hours: { 6: [{ open: '08:00', close: '12:00' }] },
  });

  expect(await saveChanges(api)).toEqual([]);
});

test('sets a season date by month and day', async () => {
  const { api } = await renderForm();

  await pressByRole('radio', 'Part of the year');
  await pressButton(/^Last day/);
  await pressByRole('radio', 'September');
  await pressByRole('radio', '15');

  expect(await saveChanges(api)).toEqual([{ seasonStart: '2000-05-01', seasonEnd: '2000-09-15' }]);
});

test('clears both season dates for "All year"', async () => {
  const { api } = await renderForm({ seasonStart: '2000-06-01', seasonEnd: '2000-09-01' });

  await pressByRole('radio', 'All year');

  expect(await saveChanges(api)).toEqual([{ seasonStart: null, seasonEnd: null }]);
});

test('requires a category', async () => {
  const { api } = await renderForm();

  await pressByRole('checkbox', 'Eggs');

  expect(await saveChanges(api)).toEqual([]);
  expect(screen.getByText('Choose at least one kind of goods.')).toBeOnTheScreen();
});

test('keeps typed text when the user declines to discard it', async () => {
  const { adapters } = await renderForm();
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);
  await enterText('Access note', 'One step');

  await pressButton('Close');

  expect(screen.getByDisplayValue('One step')).toBeOnTheScreen();
});

describe('after a background refetch', () => {
  async function typeAndRefetch() {
    const stand = buildOwnedStand();
    const { api, adapters } = await renderAsOwner('EditStand', stand);
    await enterText('Access note', 'One step');
    const changes = { accessNote: 'Ramp', parkingNote: 'Gravel', goods: [buildGoodsItem()] };
    api.setResponse('GET /me/stands', buildPage([{ ...stand, ...changes }]));
    await setOnline(adapters, false);
    await setOnline(adapters, true);
    await screen.findByText('Brown eggs');
    return api;
  }

  test('keeps typed text', async () => {
    await typeAndRefetch();

    expect(screen.getByLabelText('Access note')).toHaveDisplayValue('One step');
  });

  test('does not revert another owner’s change', async () => {
    const api = await typeAndRefetch();

    expect(await saveChanges(api)).toEqual([{ accessNote: 'One step' }]);
  });
});
