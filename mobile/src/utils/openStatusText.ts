import { getOpenStatus, type StandSchedule } from '@wayside/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ColorName } from '../styles/theme';
import { formatMonth, formatTime, formatWeekday } from './timeText';

const CLOSING_SOON_MINUTES = 60;

export interface StatusText {
  text: string;
  color: ColorName;
}

function describeOpenState(closesAt: Date | null, now: Date): StatusText {
  if (closesAt === null || differenceInMinutes(closesAt, now) >= 24 * 60) {
    return { text: 'Open 24 hours', color: 'success' };
  }
  if (differenceInMinutes(closesAt, now) < CLOSING_SOON_MINUTES) {
    return { text: `Closes soon · ${formatTime(closesAt)}`, color: 'warning' };
  }
  return { text: `Open until ${formatTime(closesAt)}`, color: 'success' };
}

function describeOpening(opensAt: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(opensAt, now);
  const time = formatTime(opensAt);
  if (dayCount === 0) {
    return time;
  }
  if (dayCount === 1) {
    return `tomorrow ${time}`;
  }
  const weekday = formatWeekday(opensAt.getDay());
  return dayCount === 7 ? `next ${weekday} ${time}` : `${weekday} ${time}`;
}

export function describeOpenStatus(schedule: StandSchedule, now: Date): StatusText {
  const status = getOpenStatus(schedule, now);
  switch (status.state) {
    case 'open':
      return describeOpenState(status.closesAt, now);
    case 'closed': {
      const opening = status.opensAt ? ` · opens ${describeOpening(status.opensAt, now)}` : '';
      return { text: `Closed${opening}`, color: 'secondaryText' };
    }
    case 'out_of_season': {
      const reopening = schedule.seasonStart
        ? ` · back in ${formatMonth(schedule.seasonStart)}`
        : '';
      return { text: `Closed for the season${reopening}`, color: 'secondaryText' };
    }
    case 'unknown':
      return { text: 'Hours unknown', color: 'secondaryText' };
  }
}
