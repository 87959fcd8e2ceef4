import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../../http/schemas.ts';
import {
  BLOOD_GROUPS,
  MAX_VISIT_NOTE_LENGTH,
  MAX_VISIT_PLACE_LENGTH,
  PREGNANCY_END_REASONS,
} from '../../../shared/pregnancy.ts';

const MAX_CONTACT_NUMBER = 30;

const visitDetailsSchema = z.object({
  /** The 1-based position in the care schedule, or null for an additional visit. */
  contactNumber: z.int().min(1).max(MAX_CONTACT_NUMBER).nullable(),
  dateTime: instantSchema,
  place: createTextSchema(MAX_VISIT_PLACE_LENGTH),
  done: z.boolean(),
  note: createTextSchema(MAX_VISIT_NOTE_LENGTH).nullable(),
});

export const PREGNANCY_DATA_SCHEMAS = {
  pregnancy: z.object({
    lmpDate: dateSchema,
    dueDate: dateSchema,
    status: z.enum(['active', 'ended']),
    endedReason: z.enum(PREGNANCY_END_REASONS).nullable(),
    endedDate: dateSchema.nullable(),
    bloodGroup: z.enum(BLOOD_GROUPS).nullable(),
    /** Set on a duplicate from another device: its visits belong to the pregnancy with this id. */
    mergedIntoId: idSchema.optional(),
  }),
  visit: z.discriminatedUnion('kind', [
    visitDetailsSchema.extend({ kind: z.literal('prenatal'), pregnancyId: idSchema }),
    visitDetailsSchema.extend({ kind: z.literal('postnatal'), birthId: idSchema }),
    visitDetailsSchema.extend({ kind: z.literal('vaccination'), childId: idSchema }),
  ]),
};
