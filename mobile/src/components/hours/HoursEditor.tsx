import { hoursSchema, type WeeklyHours } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import {
  convertHoursToMode,
  getFirstIntervals,
  getHoursMode,
  type HoursMode,
  repeatIntervals,
} from '../../utils/hoursEditing';
import { Chip, ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { IntervalsEditor } from './IntervalsEditor';
import { WeekdayHoursEditor } from './WeekdayHoursEditor';

const MODE_OPTIONS: { mode: HoursMode; label: string }[] = [
  { mode: 'unknown', label: 'Not sure' },
  { mode: 'daily', label: 'Same every day' },
  { mode: 'per_weekday', label: 'Varies by day' },
  { mode: 'always_open', label: 'Open 24 hours' },
];

interface HoursEditorProps {
  value: WeeklyHours | null;
  onChange: (hours: WeeklyHours | null) => void;
  /** Defaults to the first issue that `hoursSchema` finds in `value`. */
  error?: string;
}

export function HoursEditor({ value, onChange, error }: HoursEditorProps): ReactNode {
  const [isPerWeekday, setIsPerWeekday] = useState(false);
  // A change of mode converts these hours, so that a tap on the wrong chip loses no input.
  const [editedHours, setEditedHours] = useState(value);
  const currentMode = value && isPerWeekday ? 'per_weekday' : getHoursMode(value);

  function selectMode(mode: HoursMode): void {
    setIsPerWeekday(mode === 'per_weekday');
    onChange(convertHoursToMode(editedHours, mode));
  }

  function editHours(hours: WeeklyHours): void {
    setIsPerWeekday(currentMode === 'per_weekday');
    setEditedHours(hours);
    onChange(hours);
  }

  return (
    <Field
      label="Hours"
      hint={
        currentMode === 'per_weekday' ? 'For a whole day, choose midnight to midnight.' : undefined
      }
      error={error ?? v.safeParse(v.nullable(hoursSchema), value).issues?.[0].message}
    >
      <ChipGroup>
        {MODE_OPTIONS.map(({ mode, label }) => (
          <Chip
            key={mode}
            role="radio"
            label={label}
            isSelected={mode === currentMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </ChipGroup>
      {currentMode === 'daily' && (
        <IntervalsEditor
          dayName="Every day"
          value={getFirstIntervals(value)}
          onChange={(intervals) => editHours(repeatIntervals(intervals))}
        />
      )}
      {value && currentMode === 'per_weekday' && (
        <WeekdayHoursEditor value={value} onChange={editHours} />
      )}
    </Field>
  );
}
