import { z } from 'zod';

import {
  ageBandSchema,
  countrySchema,
  idSchema,
  instantSchema,
  languageSchema,
} from '../../http/schemas.ts';
import {
  BOOKING_ACTIONS,
  BOOKING_REASONS,
  BOOKING_STATES,
  BOOKING_TOPICS,
  CONSULTATION_MODES,
  MAX_UPCOMING_SLOT_COUNT,
  SLOT_DURATIONS_MIN,
  SLOT_STATES,
  SPECIALTIES,
} from '../../shared/booking.ts';

const topicSchema = z.enum(BOOKING_TOPICS).meta({ id: 'BookingTopic' });
const modeSchema = z.enum(CONSULTATION_MODES).meta({ id: 'ConsultationMode' });
const durationSchema = z.literal(SLOT_DURATIONS_MIN).meta({ id: 'SlotDurationMin' });

export const idParamsSchema = z.object({ id: idSchema });

const professionalIdentityFields = {
  id: idSchema,
  displayName: z.string(),
  specialty: z.enum(SPECIALTIES).meta({ id: 'Specialty' }),
};

export const professionalFilterSchema = z
  .object({ topic: topicSchema, mode: modeSchema, country: countrySchema })
  .partial();

export const listedProfessionalSchema = z
  .object({
    ...professionalIdentityFields,
    languages: z.array(languageSchema),
    nextSlotStart: instantSchema,
  })
  .meta({ id: 'ListedProfessional' });

export const professionalProfileSchema = z
  .object({
    ...professionalIdentityFields,
    topics: z.array(topicSchema),
    countries: z.array(countrySchema),
    languages: z.array(languageSchema),
    status: z.enum(['unverified', 'verified', 'suspended']),
  })
  .meta({ id: 'ProfessionalProfile' });

export const slotSchema = z
  .object({
    id: idSchema,
    start: instantSchema,
    durationMin: durationSchema,
    mode: modeSchema,
    state: z.enum(SLOT_STATES),
  })
  .meta({ id: 'Slot' });

export const slotBatchSchema = z
  .strictObject({
    starts: z.array(instantSchema).min(1).max(MAX_UPCOMING_SLOT_COUNT),
    durationMin: durationSchema,
    mode: modeSchema,
  })
  .meta({ id: 'SlotBatch' });

export const slotBatchResultSchema = z.object({
  publishedCount: z.number().meta({ description: 'Includes identical slots that already existed' }),
  skippedCount: z.number().meta({ description: 'Slots that overlap a different slot' }),
});

export const holdSchema = z.object({ heldUntil: instantSchema, serverTime: instantSchema });

export const bookingSchema = z
  .object({
    id: idSchema,
    slotId: idSchema.nullable(),
    start: instantSchema,
    durationMin: durationSchema,
    mode: modeSchema,
    topic: topicSchema,
    country: countrySchema,
    state: z.enum(BOOKING_STATES).meta({ id: 'BookingState' }),
    reason: z.enum(BOOKING_REASONS).meta({ id: 'BookingReason' }).nullable(),
    note: z
      .string()
      .nullable()
      .meta({ description: 'Null for the member until the state is done' }),
    createdAt: instantSchema,
    memberJoinedAt: instantSchema.nullable(),
    proJoinedAt: instantSchema.nullable(),
    endedAt: instantSchema.nullable(),
    professional: z
      .object(professionalIdentityFields)
      .nullable()
      .meta({ description: 'Null after her account is purged' }),
    member: z.object({ displayName: z.string(), ageBand: ageBandSchema, language: languageSchema }),
  })
  .meta({ id: 'Booking' });

export const bookingRequestSchema = z
  .strictObject({
    id: idSchema.meta({ description: 'A retry with the same id returns the same booking' }),
    slotId: idSchema,
    topic: topicSchema,
    country: countrySchema,
  })
  .meta({ id: 'BookingRequest' });

export const bookingPatchSchema = z.strictObject({ action: z.enum(BOOKING_ACTIONS) });

export const bookingPageSchema = z.object({
  bookings: z.array(bookingSchema),
  historyCursor: idSchema
    .nullable()
    .meta({ description: 'Cursor for GET /bookings/history, or null after the oldest booking' }),
});

export const bookingListSchema = bookingPageSchema
  .extend({ revision: z.number().meta({ description: 'Compare with Revisions.bookings' }) })
  .meta({ id: 'BookingList' });

export type ProfessionalFilter = z.infer<typeof professionalFilterSchema>;
export type ListedProfessional = z.infer<typeof listedProfessionalSchema>;
export type ProfessionalProfile = z.infer<typeof professionalProfileSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type SlotBatch = z.infer<typeof slotBatchSchema>;
export type SlotBatchResult = z.infer<typeof slotBatchResultSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
export type BookingPage = z.infer<typeof bookingPageSchema>;
