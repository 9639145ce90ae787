import type { Season } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { DEFAULT_SEASON } from '../../utils/owner/seasonEditing';
import { Chip, ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { SeasonDates } from './SeasonDates';

/** Edits `seasonStart` and `seasonEnd` of the surrounding `FormProvider`. */
export function SeasonField(): ReactNode {
  const start = useController<Season, 'seasonStart'>({ name: 'seasonStart' }).field;
  const end = useController<Season, 'seasonEnd'>({ name: 'seasonEnd' }).field;
  const dates =
    start.value && end.value ? { seasonStart: start.value, seasonEnd: end.value } : null;
  // Restored by "Part of the year", so that a tap on the wrong chip loses no input.
  const [previousDates, setPreviousDates] = useState(DEFAULT_SEASON);

  function setSeason({ seasonStart, seasonEnd }: Season): void {
    start.onChange(seasonStart);
    end.onChange(seasonEnd);
  }

  function clearSeason(): void {
    setPreviousDates(dates ?? previousDates);
    setSeason({ seasonStart: null, seasonEnd: null });
  }

  return (
    <Field label="Season" hint={dates ? 'It repeats every year.' : undefined}>
      <ChipGroup>
        <Chip role="radio" label="All year" isSelected={dates === null} onPress={clearSeason} />
        <Chip
          role="radio"
          label="Part of the year"
          isSelected={dates !== null}
          onPress={() => setSeason(dates ?? previousDates)}
        />
      </ChipGroup>
      {dates && <SeasonDates value={dates} onChange={setSeason} />}
    </Field>
  );
}
