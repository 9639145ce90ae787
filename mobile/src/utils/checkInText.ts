import { CATEGORY_LABELS, type CheckIn, RECENT_CHECK_IN_DAYS } from '@wayside/core';
import { differenceInDays } from 'date-fns/differenceInDays';
import { joinWords } from './countText';
import { formatAge } from './timeText';

const DAYS_PER_WEEK = 7;
const MAX_SUMMARY_LINES = 3;

export interface CheckInLine {
  text: string;
  isOpen: boolean;
}

/** A cached stand can hold a check-in that has since left the server's window. */
export function isRecentCheckIn({ createdAt }: CheckIn, now: Date): boolean {
  return differenceInDays(now, createdAt) < RECENT_CHECK_IN_DAYS;
}

/** Returns "A visitor saw eggs 2 hours ago" or "A visitor found it closed yesterday". */
export function describeCheckIn({ isOpen, categories, createdAt }: CheckIn, now: Date): string {
  const age = formatAge(createdAt, now);
  if (!isOpen || categories.length === 0) {
    return `A visitor found it ${isOpen ? 'open' : 'closed'} ${age}`;
  }
  const goodsNames = categories.map((category) =>
    category === 'other' ? 'other goods' : CATEGORY_LABELS[category].toLowerCase(),
  );
  return `A visitor saw ${joinWords(goodsNames)} ${age}`;
}

/**
 * Returns the first distinct lines for `checkIns`, which are newest first. The past week's closed
 * check-ins share one line: "2 visitors found it closed this week".
 */
export function summarizeCheckIns(checkIns: CheckIn[], now: Date): CheckInLine[] {
  const recentCheckIns = checkIns.filter((checkIn) => isRecentCheckIn(checkIn, now));
  const closedCheckIns = recentCheckIns.filter(
    ({ isOpen, createdAt }) => !isOpen && differenceInDays(now, createdAt) < DAYS_PER_WEEK,
  );
  const linesByText = new Map<string, CheckInLine>();
  for (const checkIn of recentCheckIns) {
    const isGrouped = closedCheckIns.length > 1 && closedCheckIns.includes(checkIn);
    const text = isGrouped
      ? `${closedCheckIns.length} visitors found it closed this week`
      : describeCheckIn(checkIn, now);
    linesByText.set(text, { text, isOpen: checkIn.isOpen });
  }
  return [...linesByText.values()].slice(0, MAX_SUMMARY_LINES);
}
