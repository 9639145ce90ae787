import { type HoursInterval, isInSeason, type StandSchedule, WEEKDAYS } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { describeIntervals, describeSeason } from '../../utils/standDetail/scheduleText';
import { formatWeekday } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';

interface WeekdayRowProps {
  weekdayIndex: number;
  intervals: HoursInterval[] | undefined;
}

function WeekdayRow({ weekdayIndex, intervals }: WeekdayRowProps): ReactNode {
  const styles = useStyles();
  const isToday = useNow().getDay() === weekdayIndex;
  const weekdayName = formatWeekday(weekdayIndex);
  const textStyle = [layout.shrink, isToday && styles.todayText];
  return (
    <View accessible style={[styles.row, isToday && styles.todayRow]} testID="weekday-hours">
      <AppText style={textStyle}>{isToday ? `${weekdayName} · today` : weekdayName}</AppText>
      <AppText
        color={intervals?.length ? 'text' : 'secondaryText'}
        style={[textStyle, styles.intervals]}
      >
        {describeIntervals(intervals)}
      </AppText>
    </View>
  );
}

function SeasonText({ schedule }: { schedule: StandSchedule }): ReactNode {
  const isCurrent = isInSeason(schedule, useNow());
  const seasonText = describeSeason(schedule);
  if (seasonText === null) {
    return null;
  }
  return isCurrent ? (
    <IconText icon="calendar-range" text={`In season ${seasonText}`} />
  ) : (
    <IconText icon="calendar-range" text={`Only open ${seasonText}`} color="warning" />
  );
}

export function HoursCard({ schedule }: { schedule: StandSchedule }): ReactNode {
  const { hours } = schedule;
  return (
    <Card heading="Hours" testID="hours-card">
      <SeasonText schedule={schedule} />
      {hours === null ? (
        <AppText color="secondaryText">No hours are listed yet.</AppText>
      ) : (
        <View>
          {WEEKDAYS.map((weekday, index) => (
            <WeekdayRow key={weekday} weekdayIndex={index} intervals={hours[weekday]} />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
  todayRow: { backgroundColor: colors.selectedFill },
  todayText: { color: colors.accent, fontWeight: '600' },
  intervals: { textAlign: 'right' },
}));
