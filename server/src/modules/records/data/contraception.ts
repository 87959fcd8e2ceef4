import { z } from 'zod';

import { dateSchema } from '../../../http/schemas.ts';
import { CONTRACEPTIVE_METHODS, DAILY_PURPOSES } from '../../../shared/contraception.ts';

export const CONTRACEPTION_DATA_SCHEMAS = {
  contraception: z.object({
    method: z.enum(CONTRACEPTIVE_METHODS),
    startDate: dateSchema,
    renewalDate: dateSchema.nullable(),
  }),
  dailySchedule: z.object({
    purpose: z.enum(DAILY_PURPOSES),
    startDate: dateSchema,
    time: z.iso.time({ precision: z.TimePrecision.Minute }),
    isReminderEnabled: z.boolean(),
  }),
  dailyIntake: z.object({ purpose: z.enum(DAILY_PURPOSES), date: dateSchema }),
};
