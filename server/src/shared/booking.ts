export const BOOKING_TOPICS = ['contraception', 'sti', 'prenatal', 'advice'] as const;
export const CONSULTATION_MODES = ['chat', 'video'] as const;
export const SPECIALTIES = ['midwife', 'doctor', 'counsellor'] as const;
export const SLOT_STATES = ['open', 'held', 'booked'] as const;
export const SLOT_DURATIONS_MIN = [15, 30] as const;
export const BOOKING_STATES = [
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'done',
  'no_show',
] as const;
export const BOOKING_REASONS = [
  'expired',
  'member_cancelled',
  'pro_cancelled',
  'pro_unavailable',
  'pro_absent',
] as const;
export const BOOKING_ACTIONS = ['accept', 'decline', 'cancel', 'done'] as const;

export type BookingTopic = (typeof BOOKING_TOPICS)[number];
export type ConsultationMode = (typeof CONSULTATION_MODES)[number];
export type Specialty = (typeof SPECIALTIES)[number];
export type SlotState = (typeof SLOT_STATES)[number];
export type SlotDurationMin = (typeof SLOT_DURATIONS_MIN)[number];
export type BookingState = (typeof BOOKING_STATES)[number];
export type BookingReason = (typeof BOOKING_REASONS)[number];
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

export const MAX_OPEN_BOOKING_COUNT = 3;
export const MAX_UPCOMING_SLOT_COUNT = 1000;
export const MAX_NOTE_LENGTH = 2000;

export function isOpenBooking({ state }: { state: BookingState }): boolean {
  return state === 'requested' || state === 'confirmed';
}
