import { createErrorFactory } from '../../http/errors.ts';

export const BOOKING_ERROR_STATUSES = {
  professional_not_verified: 403,
  slot_unavailable: 409,
  slot_has_booking: 409,
  slot_overlap: 409,
  slot_limit_reached: 409,
  booking_limit_reached: 409,
  booking_overlap: 409,
  invalid_transition: 409,
  cancellation_too_late: 409,
  consultation_not_started: 409,
  consultation_started: 409,
  booking_not_joinable: 409,
  note_locked: 409,
  slot_in_past: 422,
  slot_too_far_ahead: 422,
  service_not_offered: 422,
} as const;

export const createBookingError = createErrorFactory(BOOKING_ERROR_STATUSES);
