import { type HoursInterval, MAX_INTERVALS_PER_DAY } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import {
  convertDateToTime,
  convertTimeToDate,
  createNextInterval,
  isAllDay,
} from '../../utils/hoursEditing';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconText } from '../common/IconText';
import { TimeButton } from './TimeButton';

interface EditorProps<Value> {
  /** "Monday" or "Every day". It starts each control's label. */
  dayName: string;
  value: Value;
  onChange: (value: Value) => void;
}

function IntervalRow({
  dayName,
  value,
  onChange,
  action,
}: EditorProps<HoursInterval> & { action: ReactNode }): ReactNode {
  return (
    <View style={styles.interval}>
      <View style={styles.times}>
        <TimeButton
          label={`${dayName} opens at`}
          value={convertTimeToDate(value.open)}
          onChange={(date) => onChange({ ...value, open: convertDateToTime(date, 'open') })}
        />
        <AppText variant="secondary" aria-hidden>
          –
        </AppText>
        <TimeButton
          label={`${dayName} closes at`}
          value={convertTimeToDate(value.close)}
          onChange={(date) => onChange({ ...value, close: convertDateToTime(date, 'close') })}
        />
        {action}
      </View>
      {value.close < value.open && (
        <IconText variant="metadata" icon="weather-night" text="Closes the next day" />
      )}
      {isAllDay([value]) && <IconText variant="metadata" icon="hours-24" text="Open 24 hours" />}
    </View>
  );
}

/** One day's opening intervals. The first row adds an interval, and each other row removes itself. */
export function IntervalsEditor({
  dayName,
  value,
  onChange,
}: EditorProps<HoursInterval[]>): ReactNode {
  function renderAction(index: number): ReactNode {
    return index === 0 ? (
      <IconButton
        icon="plus"
        color="accent"
        label={`${dayName}: add more hours`}
        disabled={value.length >= MAX_INTERVALS_PER_DAY || isAllDay(value)}
        onPress={() => onChange([...value, ...value.slice(-1).map(createNextInterval)])}
      />
    ) : (
      <IconButton
        icon="close"
        color="secondaryText"
        label={`${dayName}: remove these hours`}
        onPress={() => onChange(value.filter((_interval, otherIndex) => otherIndex !== index))}
      />
    );
  }

  return (
    <View style={layout.column}>
      {value.map((interval, index) => (
        <IntervalRow
          key={index}
          dayName={dayName}
          value={interval}
          onChange={(nextInterval) =>
            onChange(
              value.map((other, otherIndex) => (otherIndex === index ? nextInterval : other)),
            )
          }
          action={renderAction(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  interval: { gap: SPACING.xs },
  times: { ...layout.row, gap: SPACING.xs },
});
