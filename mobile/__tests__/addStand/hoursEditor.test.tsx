import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressByRole } from '../support/interactions';
import { renderAddStand, submitStand } from './renderAddStand';

async function renderInMode(modeLabel) {
  const { api } = await renderAddStand();
  await pressByRole('radio', modeLabel);
  return api;
}

async function pickTime(buttonName, hour, minute = 0) {
  await pressButton(buttonName);
  const date = new Date(2027, 5, 5, hour, minute);
  await act(async () => fireEvent(screen.getByTestId('time-picker'), 'confirm', date));
}

async function submitHours(api) {
  return (await submitStand(api)).hours;
}

test('submits unknown hours by default', async () => {
  const { api } = await renderAddStand();

  expect(await submitHours(api)).toBeNull();
});

test('applies a picked time to every day', async () => {
  const api = await renderInMode('Same every day');

  await pickTime(/opens at/, 7, 30);

  expect(Object.values(await submitHours(api))).toEqual(
    Array(7).fill([{ open: '07:30', close: '17:00' }]),
  );
});

test('submits 24 hours as 00:00 to 24:00', async () => {
  const api = await renderInMode('Open 24 hours');

  expect(Object.values(await submitHours(api))).toEqual(
    Array(7).fill([{ open: '00:00', close: '24:00' }]),
  );
});

test('stores a closing time of midnight as 24:00', async () => {
  const api = await renderInMode('Same every day');

  await pickTime(/closes at/, 0);

  expect((await submitHours(api))[0]).toEqual([{ open: '09:00', close: '24:00' }]);
});

test('marks overnight hours', async () => {
  await renderInMode('Same every day');

  await pickTime(/closes at/, 2);

  expect(screen.getByText('Closes the next day')).toBeOnTheScreen();
});

test('refuses equal opening and closing times', async () => {
  const api = await renderInMode('Same every day');

  await pickTime(/closes at/, 9);

  expect(await submitStand(api)).toBeUndefined();
  expect(screen.getByText('Choose different opening and closing times.')).toBeOnTheScreen();
});

test('adds a second interval after the first', async () => {
  const api = await renderInMode('Same every day');
  await pickTime(/closes at/, 12);

  await pressButton(/add more hours/);

  expect((await submitHours(api))[0]).toEqual([
    { open: '09:00', close: '12:00' },
    { open: '13:00', close: '15:00' },
  ]);
});

test('omits a closed weekday', async () => {
  const api = await renderInMode('Varies by day');

  await pressByRole('checkbox', 'Open on Sunday');

  expect(Object.keys(await submitHours(api))).toEqual(['1', '2', '3', '4', '5', '6']);
});

test('copies the first open weekday to the others', async () => {
  const api = await renderInMode('Varies by day');
  await pickTime(/Sunday opens at/, 6);

  await pressButton('Copy Sunday to all open days');

  expect((await submitHours(api))[6]).toEqual([{ open: '06:00', close: '17:00' }]);
});

test('restores edited weekdays after a change of mode', async () => {
  const api = await renderInMode('Varies by day');
  await pickTime(/Friday opens at/, 6);

  await pressByRole('radio', 'Not sure');
  await pressByRole('radio', 'Varies by day');

  expect((await submitHours(api))[5]).toEqual([{ open: '06:00', close: '17:00' }]);
});
