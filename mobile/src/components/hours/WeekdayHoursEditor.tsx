import { type HoursInterval, type Weekday, WEEKDAYS, type WeeklyHours } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import {
  getFirstIntervals,
  getOpenWeekdays,
  hasUniformIntervals,
  repeatIntervals,
  replaceWeekdayIntervals,
} from '../../utils/hoursEditing';
import { formatWeekday } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { IntervalsEditor } from './IntervalsEditor';

// Both widths are multiplied by the font scale, so that large text puts the times on a second line.
const WEEKDAY_WIDTH = 108;
const MIN_INTERVALS_WIDTH = 210;

interface WeekdayHoursEditorProps {
  value: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
}

function WeekdayRow({
  weekday,
  value,
  onChange,
}: WeekdayHoursEditorProps & { weekday: Weekday }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const dayName = formatWeekday(Number(weekday));
  const intervals = value[weekday] ?? [];
  const isOpen = intervals.length > 0;

  function setIntervals(nextIntervals: HoursInterval[]): void {
    onChange(replaceWeekdayIntervals(value, weekday, nextIntervals));
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={`Open on ${dayName}`}
        aria-checked={isOpen}
        onPress={() => setIntervals(isOpen ? [] : getFirstIntervals(value))}
        style={[styles.weekday, { minWidth: WEEKDAY_WIDTH * fontScale }]}
      >
        <Icon
          name={isOpen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isOpen ? 'accent' : 'outline'}
        />
        <AppText variant="secondary" color="text">
          {dayName}
        </AppText>
      </Touchable>
      <View style={[styles.intervals, { flexBasis: MIN_INTERVALS_WIDTH * fontScale }]}>
        {isOpen ? (
          <IntervalsEditor dayName={dayName} value={intervals} onChange={setIntervals} />
        ) : (
          <AppText variant="secondary">Closed</AppText>
        )}
      </View>
    </View>
  );
}

export function WeekdayHoursEditor({ value, onChange }: WeekdayHoursEditorProps): ReactNode {
  const openWeekdays = getOpenWeekdays(value);
  return (
    <View style={layout.column}>
      {WEEKDAYS.map((weekday) => (
        <WeekdayRow key={weekday} weekday={weekday} value={value} onChange={onChange} />
      ))}
      {!hasUniformIntervals(value) && (
        <Button
          variant="text"
          icon="content-copy"
          label={`Copy ${formatWeekday(Number(openWeekdays[0]))} to all open days`}
          onPress={() => onChange(repeatIntervals(getFirstIntervals(value), openWeekdays))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { ...layout.row, alignSelf: 'flex-start', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
  intervals: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
