import { QUEUE_DELAY_HEADER } from '@wayside/core';
import { addHours, differenceInHours } from 'date-fns';

export const DAY_SECONDS = 24 * 60 * 60;
export const TWO_DAY_DELAY_HEADERS = { [QUEUE_DELAY_HEADER]: String(2 * DAY_SECONDS) };

/**
 * Formats the UTC date `offsetDays` after `time`. The current date's plan accepts edits for 12 hours
 * after midnight UTC, so a test can keep using that date.
 */
export function formatUtcDate(offsetDays = 0, time = new Date()) {
  return addHours(time, offsetDays * 24)
    .toISOString()
    .slice(0, 10);
}

export function getAgeHours(timestamp) {
  return differenceInHours(new Date(), timestamp);
}
