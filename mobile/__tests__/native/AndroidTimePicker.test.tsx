import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidTimePicker } from '../../src/adapters/native/AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_VALUE = new Date(2027, 5, 5, 9, 0);
const SELECTED_VALUE = new Date(2027, 5, 5, 10, 30);

function buildPicker(props = {}) {
  return (
    <AndroidTimePicker
      title="Opens at"
      initialValue={INITIAL_VALUE}
      colorScheme="light"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog at the initial value', () => {
  render(buildPicker());

  expect(getDialogOptions()).toMatchObject({ mode: 'time', value: INITIAL_VALUE });
});

test('does not reset the dialog when its parent renders again', () => {
  render(buildPicker());

  screen.rerender(buildPicker({ initialValue: new Date() }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selected value to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({ onConfirm }));

  getDialogOptions().onValueChange({}, SELECTED_VALUE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
});

test('cancels when the user dismisses the dialog', () => {
  const onCancel = jest.fn();
  render(buildPicker({ onCancel }));

  getDialogOptions().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  render(buildPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('ignores the dismissal that unmounting causes', () => {
  const onCancel = jest.fn();
  render(buildPicker({ onCancel }));

  screen.unmount();
  getDialogOptions().onDismiss();

  expect(onCancel).not.toHaveBeenCalled();
});
