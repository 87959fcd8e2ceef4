import { z } from 'zod';

import {
  countrySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../../http/schemas.ts';
import {
  BLOOD_GROUPS,
  MAX_CHILD_NAME_LENGTH,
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
  child: z.object({
    /** Shared by twins. It is the pregnancy's id when the birth ended a tracked pregnancy. */
    birthId: idSchema,
    birthOrder: z.int32().min(1),
    birthDate: dateSchema,
    /** Selects the vaccination schedule, which must not move when the profile's country changes. */
    country: countrySchema,
    name: createTextSchema(MAX_CHILD_NAME_LENGTH).nullable(),
  }),
  visit: z.discriminatedUnion('kind', [
    visitDetailsSchema.extend({ kind: z.literal('prenatal'), pregnancyId: idSchema }),
    visitDetailsSchema.extend({ kind: z.literal('postnatal'), birthId: idSchema }),
    visitDetailsSchema.extend({ kind: z.literal('vaccination'), childId: idSchema }),
  ]),
};
