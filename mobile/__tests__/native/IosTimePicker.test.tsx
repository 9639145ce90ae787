import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosTimePicker } from '../../src/adapters/native/IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);

const INITIAL_VALUE = new Date(2027, 5, 5, 9, 0);
const SELECTED_VALUE = new Date(2027, 5, 5, 10, 30);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <IosTimePicker
      title="Opens at"
      initialValue={INITIAL_VALUE}
      colorScheme="dark"
      {...callbacks}
    />,
  );
  return callbacks;
}

test('confirms the initial value when nothing was changed', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(INITIAL_VALUE);
});

test('confirms the selected value once, on Done', () => {
  const { onConfirm } = renderPicker();

  fireEvent(screen.getByTestId('time-picker'), 'valueChange', {}, SELECTED_VALUE);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
});

test('cancels on Cancel', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("follows the app's color scheme", () => {
  renderPicker();

  expect(screen.getByTestId('time-picker')).toHaveProp('themeVariant', 'dark');
});
