export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  forbidden: 403,
  account_suspended: 403,
  not_found: 404,
  id_conflict: 409,
  already_decided: 409,
  already_reported: 409,
  already_claimed: 409,
  already_owner: 409,
  invalid_merge_target: 409,
  plan_read_only: 409,
  payload_too_large: 413,
  unsupported_image_type: 415,
  image_corrupt: 422,
  image_too_small: 422,
  image_too_many_pixels: 422,
  inappropriate_text: 422,
  quota_exceeded: 422,
  too_many_goods: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export interface ErrorBody {
  error: { code: ErrorCode; message: string };
}
