import { createErrorFactory } from '../../http/errors.ts';

export const AUTH_ERROR_STATUSES = {
  email_invalid: 400,
  phone_invalid: 400,
  phone_needs_ten_digits: 400,
  phone_country_unsupported: 400,
  code_incorrect: 400,
  code_expired: 400,
  sms_unavailable: 422,
  delivery_failed: 502,
} as const;

export const createAuthError = createErrorFactory(AUTH_ERROR_STATUSES);
