import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme';
import { countDaysInMonth, formatSeasonDate, parseMonthDay } from '../../utils/owner/seasonEditing';
import { formatMonth } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { OptionGrid } from './OptionGrid';

const MONTH_LABELS = Array.from({ length: 12 }, (_, monthIndex) =>
  formatMonth(formatSeasonDate({ monthIndex, dayOfMonth: 1 })),
);
const DAY_LABELS = Array.from({ length: 31 }, (_, index) => String(index + 1));

interface MonthDayPickerProps {
  /** `YYYY-MM-DD`, whose year is ignored. */
  value: string;
  onChange: (value: string) => void;
  onDone: () => void;
}

/** Asks for a month and then a day. The platforms' date pickers cannot omit the year. */
export function MonthDayPicker({ value, onChange, onDone }: MonthDayPickerProps): ReactNode {
  const [step, setStep] = useState<'month' | 'day'>('month');
  const { monthIndex, dayOfMonth } = parseMonthDay(value);

  function selectMonth(index: number): void {
    onChange(formatSeasonDate({ monthIndex: index, dayOfMonth }));
    setStep('day');
  }

  function selectDay(index: number): void {
    onChange(formatSeasonDate({ monthIndex, dayOfMonth: index + 1 }));
    onDone();
  }

  return (
    <Card style={styles.card}>
      <AppText variant="secondary" isCentered aria-live="polite">
        {step === 'month' ? 'Which month?' : `Which day in ${formatMonth(value)}?`}
      </AppText>
      {step === 'month' ? (
        <OptionGrid
          labels={MONTH_LABELS}
          columnCount={3}
          selectedIndex={monthIndex}
          onSelect={selectMonth}
        />
      ) : (
        <OptionGrid
          labels={DAY_LABELS.slice(0, countDaysInMonth(monthIndex))}
          columnCount={7}
          selectedIndex={dayOfMonth - 1}
          onSelect={selectDay}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.xs, padding: SPACING.sm } });
