import { CATEGORY_LABELS, type CheckIn, RECENT_CHECK_IN_DAYS } from '@wayside/core';
import { differenceInDays } from 'date-fns/differenceInDays';
import { joinWords } from './countText';
import { formatAge } from './timeText';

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
