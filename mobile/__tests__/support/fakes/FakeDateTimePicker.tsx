import { View } from 'react-native';
import type { DateTimePickerProps } from '../../../src/adapters';

/** Accepts `fireEvent(picker, 'confirm', date)` and `fireEvent(picker, 'cancel')`. */
export function FakeDateTimePicker({ title, ...pickerProps }: DateTimePickerProps) {
  return <View {...pickerProps} accessibilityLabel={title} testID="date-time-picker" />;
}
