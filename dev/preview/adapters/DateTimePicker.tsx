import { format, parse } from 'date-fns';
import { type ReactElement, useState } from 'react';
import type { DateTimePickerProps } from '../../../mobile/src/adapters';
import { Dialog } from './Dialog';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  title,
  initialValue,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [inputValue, setInputValue] = useState(format(initialValue, INPUT_FORMATS[mode]));

  function handleClose(isConfirmed: boolean): void {
    if (isConfirmed) {
      onConfirm(parse(inputValue, INPUT_FORMATS[mode], initialValue));
    } else {
      onCancel();
    }
  }

  return (
    <Dialog
      title={title}
      confirmLabel="OK"
      cancelLabel="Cancel"
      colorScheme={colorScheme}
      onClose={handleClose}
    >
      <input
        type={mode}
        required
        aria-label={title}
        data-testid="date-time-picker"
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
      />
    </Dialog>
  );
}
