export const MIN_NAME_LENGTH = 2;
export const MAX_STAND_NAME_LENGTH = 80;
export const MAX_GOODS_NAME_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_OTHER_GOODS_LENGTH = 500;
export const MAX_CAPTION_LENGTH = 140;
export const MAX_GOODS_NOTE_LENGTH = 140;
/** Applies to stand notes, update text, report notes, claim statements and moderation reasons. */
export const MAX_NOTE_LENGTH = 500;
export const MAX_SEARCH_LENGTH = 100;

export const MAX_INTERVALS_PER_DAY = 4;
export const MAX_GOODS_ITEMS = 100;
export const MAX_PLAN_STOPS = 15;
export const PLAN_RETENTION_DAYS = 7;
export const RECENT_CHECK_IN_DAYS = 14;
export const SIGN_IN_CODE_LENGTH = 6;
export const DUPLICATE_RADIUS_METERS = 50;

export const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 200;
export const MAX_AVAILABILITY_IDS = 2000;
/** The app's timeout, which bounds how much a request's latency can shift its `effectiveAt`. */
export const REQUEST_TIMEOUT_SECONDS = 15;
export const MAX_QUEUE_DELAY_SECONDS = 10 * 365 * 24 * 60 * 60;

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MIN_PHOTO_SIDE_PIXELS = 400;
export const STORED_PHOTO_SIDE_PIXELS = 1600;
