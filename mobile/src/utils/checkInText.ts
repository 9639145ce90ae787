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

function describeObservation({ isOpen, categories }: CheckIn): string {
  if (!isOpen || categories.length === 0) {
    return `found it ${isOpen ? 'open' : 'closed'}`;
  }
  const goodsNames = categories.map((category) =>
    category === 'other' ? 'other goods' : CATEGORY_LABELS[category].toLowerCase(),
  );
  return `saw ${joinWords(goodsNames)}`;
}

/** Returns "A visitor saw eggs 2 hours ago" or "A visitor found it closed yesterday". */
export function describeCheckIn(checkIn: CheckIn, now: Date): string {
  return `A visitor ${describeObservation(checkIn)} ${formatAge(checkIn.createdAt, now)}`;
}

function isFirstWithObservation(checkIn: CheckIn, index: number, checkIns: CheckIn[]): boolean {
  const observation = describeObservation(checkIn);
  return checkIns.findIndex((other) => describeObservation(other) === observation) === index;
}

/**
 * Returns a line for each of the latest distinct observations in `checkIns`, which are newest first.
 * The past week's closed check-ins are counted: "2 visitors found it closed this week".
 */
export function summarizeCheckIns(checkIns: CheckIn[], now: Date): CheckInLine[] {
  const closedCount = checkIns.filter(
    ({ isOpen, isRepeated, createdAt }) =>
      !isOpen && !isRepeated && differenceInDays(now, createdAt) < DAYS_PER_WEEK,
  ).length;
  return checkIns
    .filter((checkIn) => isRecentCheckIn(checkIn, now))
    .filter(isFirstWithObservation)
    .slice(0, MAX_SUMMARY_LINES)
    .map((checkIn) => ({
      isOpen: checkIn.isOpen,
      text:
        !checkIn.isOpen && closedCount > 1
          ? `${closedCount} visitors found it closed this week`
          : describeCheckIn(checkIn, now),
    }));
}
