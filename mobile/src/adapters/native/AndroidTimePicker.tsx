import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { TimePickerProps } from '../device';

/** The system dialog. It has no title, and takes its colors from the activity's theme. */
export function AndroidTimePicker({ initialValue, onConfirm, onCancel }: TimePickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);
  const getInitialValue = useEffectEvent(() => initialValue);

  // The library's component opens the dialog again whenever a callback changes, which resets the
  // user's selection.
  useEffect(() => {
    let isMounted = true;
    function handleDismiss(): void {
      if (isMounted) {
        cancelPicker();
      }
    }
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getInitialValue(),
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
