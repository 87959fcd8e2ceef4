import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { SPECIALTIES } from '../../shared/booking.ts';
import { BLOOD_GROUPS } from '../../shared/pregnancy.ts';
import { cardCodeSchema } from '../records/data/card.ts';

/** The code travels in a body, since proxies log URLs. */
export const cardCodeBodySchema = z.object({ cardCode: cardCodeSchema });

export const cardSummarySchema = z
  .object({
    bloodGroup: z.enum(BLOOD_GROUPS).nullable().meta({ description: 'Self-reported' }),
    dueDate: dateSchema.nullable(),
    lastVisitAt: instantSchema.nullable(),
  })
  .meta({ id: 'CardSummary' });

export const cardAccessSchema = z
  .object({
    id: idSchema,
    professionalName: z
      .string()
      .nullable()
      .meta({ description: "Null after the professional's account is purged" }),
    specialty: z.enum(SPECIALTIES),
    accessedAt: instantSchema,
  })
  .meta({ id: 'CardAccess' });

export const cardSharingSchema = z
  .object({
    sharedUntil: instantSchema.nullable(),
    accesses: z.array(cardAccessSchema).meta({ description: 'The latest lookups, newest first' }),
  })
  .meta({ id: 'CardSharing' });

export type CardAccess = z.infer<typeof cardAccessSchema>;
export type CardSharing = z.infer<typeof cardSharingSchema>;
