import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../../http/schemas.ts';
import {
  BLOOD_GROUPS,
  MAX_VISIT_NOTE_LENGTH,
  MAX_VISIT_PLACE_LENGTH,
  PREGNANCY_END_REASONS,
} from '../../../shared/pregnancy.ts';

export const PREGNANCY_DATA_SCHEMAS = {
  pregnancy: z.object({
    lmpDate: dateSchema,
    dueDate: dateSchema,
    status: z.enum(['active', 'ended']),
    endedReason: z.enum(PREGNANCY_END_REASONS).nullable(),
    endedDate: dateSchema.nullable(),
    bloodGroup: z.enum(BLOOD_GROUPS).nullable(),
  }),
  prenatalVisit: z.object({
    pregnancyId: idSchema,
    dateTime: instantSchema,
    place: createTextSchema(MAX_VISIT_PLACE_LENGTH),
    done: z.boolean(),
    note: createTextSchema(MAX_VISIT_NOTE_LENGTH).nullable(),
  }),
};
