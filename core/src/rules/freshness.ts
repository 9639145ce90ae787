import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { max } from 'date-fns/max';

const MAX_FRESH_DAYS = 30;

export interface Freshness {
  label: string;
  isStale: boolean;
}

/** Counts calendar days on the device since the later of `updatedAt` and `lastUpdateAt`. */
export function getFreshness(
  stand: { updatedAt: string; lastUpdateAt: string | null },
  now: Date,
): Freshness {
  const refreshedAt = max([stand.updatedAt, stand.lastUpdateAt ?? stand.updatedAt]);
  const dayCount = differenceInCalendarDays(now, refreshedAt);
  if (dayCount > MAX_FRESH_DAYS) {
    return { label: 'may be out of date', isStale: true };
  }
  // dayCount is negative when the device's clock is behind the server's.
  if (dayCount <= 0) {
    return { label: 'updated today', isStale: false };
  }
  return { label: `updated ${dayCount} ${dayCount === 1 ? 'day' : 'days'} ago`, isStale: false };
}
