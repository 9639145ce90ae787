import {
  type ErrorCode,
  MAX_GOODS_ITEMS,
  MAX_PHOTO_BYTES,
  MIN_PHOTO_SIDE_PIXELS,
} from '@wayside/core';
import { getErrorCode } from '../lib/requestError';

const SERVER_PROBLEM_TEXT = 'Wayside is having trouble right now. Try again in a moment.';

const TEXT_BY_ERROR_CODE: Record<ErrorCode, string> = {
  validation_failed: 'Some of the details weren’t accepted. Check them and try again.',
  malformed_request: 'Some of the details weren’t accepted. Check them and try again.',
  unauthenticated: 'Sign in again to continue.',
  invalid_code: 'Code not valid.',
  forbidden: 'You don’t have permission to do that.',
  account_suspended: 'Your account is suspended, so you can’t make changes.',
  not_found: 'It’s no longer listed.',
  id_conflict: 'It clashed with something already saved. Please add it again.',
  already_decided: 'A moderator has already decided this.',
  already_reported: 'You’ve already reported this, and a moderator will look at it.',
  already_claimed: 'Your earlier claim on this stand is still being reviewed.',
  already_owner: 'You already own this stand.',
  invalid_merge_target: 'The other stand is no longer listed, so they can’t be merged.',
  plan_read_only: 'Plans from past days can’t be changed.',
  payload_too_large: `That photo is larger than ${MAX_PHOTO_BYTES / 2 ** 20} MB. Choose a smaller one.`,
  unsupported_image_type: 'That file isn’t a photo we can use. Choose a JPEG, PNG, WebP or HEIC.',
  image_corrupt: 'That photo couldn’t be opened. Choose another one.',
  image_too_small: `That photo is too small. Choose one at least ${MIN_PHOTO_SIDE_PIXELS} pixels on each side.`,
  image_too_many_pixels: 'That photo’s resolution is too high. Choose a smaller one.',
  inappropriate_text: 'It includes a word that isn’t allowed. Please reword it.',
  quota_exceeded: 'You’ve reached today’s limit. Try again tomorrow.',
  too_many_goods: `A stand can list up to ${MAX_GOODS_ITEMS} goods. Remove one first.`,
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal_error: SERVER_PROBLEM_TEXT,
  mail_unavailable: 'We couldn’t send the email just now. Try again in a moment.',
  service_unavailable: SERVER_PROBLEM_TEXT,
};

export function describeErrorCode(code: ErrorCode | undefined): string {
  if (code === undefined) {
    return 'Couldn’t reach Wayside. Check your connection and try again.';
  }
  // A newer server can send a code that this version of the app does not know.
  return TEXT_BY_ERROR_CODE[code] ?? SERVER_PROBLEM_TEXT;
}

/** Returns the sentence that users read for a failed request. */
export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
