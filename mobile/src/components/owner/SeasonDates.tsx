import type { Season } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { formatMonthAndDay } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { MonthDayPicker } from './MonthDayPicker';

const DATE_FIELDS = [
  { name: 'seasonStart', label: 'First day' },
  { name: 'seasonEnd', label: 'Last day' },
] as const;

interface SeasonDatesProps {
  value: Record<keyof Season, string>;
  onChange: (season: Season) => void;
}

export function SeasonDates({ value, onChange }: SeasonDatesProps): ReactNode {
  const styles = useStyles();
  const [activeName, setActiveName] = useState<keyof Season | null>(null);

  function togglePicker(name: keyof Season): void {
    Keyboard.dismiss();
    setActiveName(name === activeName ? null : name);
  }

  return (
    <>
      <View style={styles.buttons}>
        {DATE_FIELDS.map(({ name, label }) => (
          <Touchable
            key={name}
            aria-label={`${label} ${formatMonthAndDay(value[name])}`}
            aria-expanded={name === activeName}
            onPress={() => togglePicker(name)}
            style={[styles.button, name === activeName && styles.activeButton]}
          >
            <AppText variant="metadata">{label}</AppText>
            <AppText>{formatMonthAndDay(value[name])}</AppText>
          </Touchable>
        ))}
      </View>
      {activeName && (
        <MonthDayPicker
          key={activeName}
          value={value[activeName]}
          onChange={(date) => onChange({ ...value, [activeName]: date })}
          onDone={() => setActiveName(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeButton: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
}));
