import { Alert } from 'react-native';
import { dialogs } from '../../src/adapters/native/dialogs';

const alertMock = jest.spyOn(Alert, 'alert').mockImplementation();

function openDialog(options = {}) {
  const result = dialogs.requestConfirmation({
    title: 'Discard this stand?',
    message: 'What you typed will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    ...options,
  });
  const [, , buttons, { onDismiss }] = alertMock.mock.lastCall;
  return { result, onDismiss, getButton: (label) => buttons.find(({ text }) => text === label) };
}

test.each([
  [true, 'Discard'],
  [false, 'Keep editing'],
])('resolves to %s when the user presses %s', async (expected, label) => {
  const { result, getButton } = openDialog();

  getButton(label).onPress();

  expect(await result).toBe(expected);
});

test('resolves to false when the dialog is dismissed', async () => {
  const { result, onDismiss } = openDialog();

  onDismiss();

  expect(await result).toBe(false);
});

test('styles a destructive confirmation', () => {
  const { getButton } = openDialog({ isDestructive: true });

  expect(getButton('Discard').style).toBe('destructive');
});
