import { z } from 'zod';

import { instantSchema } from '../../../http/schemas.ts';
import { openEnumSchema } from './openEnum.ts';

export const REMINDER_DATA_SCHEMAS = {
  reminder: z.object({ kind: openEnumSchema, fireAt: instantSchema, sent: z.boolean() }),
  preferences: z.object({
    isTrackingEnabled: z.boolean(),
    remindVisits: z.boolean(),
    remindBookings: z.boolean(),
    notificationTopics: z.array(openEnumSchema).max(30),
  }),
};
