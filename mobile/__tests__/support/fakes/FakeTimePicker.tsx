import { View } from 'react-native';
import type { TimePickerProps } from '../../../src/adapters';

/** Accepts `fireEvent(picker, 'confirm', date)` and `fireEvent(picker, 'cancel')`. */
export function FakeTimePicker({ title, ...pickerProps }: TimePickerProps) {
  return <View {...pickerProps} accessibilityLabel={title} testID="time-picker" />;
}
