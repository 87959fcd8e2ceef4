import { createErrorFactory } from '../../http/errors.ts';

export const AUTH_ERROR_STATUSES = {
  email_invalid: 400,
  phone_invalid: 400,
  phone_needs_ten_digits: 400,
  phone_country_unsupported: 400,
  code_incorrect: 400,
  code_expired: 400,
  account_deleted: 401,
  pin_required: 403,
  pin_incorrect: 403,
  pin_reset_needs_operator: 403,
  account_not_found: 404,
  identifier_taken: 409,
  sms_unavailable: 422,
  pin_throttled: 429,
  delivery_failed: 502,
} as const;

export const createAuthError = createErrorFactory(AUTH_ERROR_STATUSES);
