import { format, parse } from 'date-fns';
import { type ReactElement, useState } from 'react';
import type { TimePickerProps } from '../../../mobile/src/adapters';
import { Dialog } from './Dialog';

const INPUT_FORMAT = 'HH:mm';

export function TimePicker({
  title,
  initialValue,
  colorScheme,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const [inputValue, setInputValue] = useState(format(initialValue, INPUT_FORMAT));

  function handleClose(isConfirmed: boolean): void {
    if (isConfirmed) {
      onConfirm(parse(inputValue, INPUT_FORMAT, initialValue));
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
        type="time"
        required
        aria-label={title}
        data-testid="time-picker"
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
      />
    </Dialog>
  );
}
