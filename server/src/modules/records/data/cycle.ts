import { z } from 'zod';

import { dateSchema } from '../../../http/schemas.ts';
import { CYCLE_LENGTH, FLOW_LEVELS, PERIOD_LENGTH } from '../../../shared/cycle.ts';
import { openEnumSchema } from './openEnum.ts';

export const CYCLE_DATA_SCHEMAS = {
  cycleEntry: z
    .object({
      startDate: dateSchema,
      endDate: dateSchema.nullable(),
      flow: z.enum(FLOW_LEVELS),
      symptoms: z.array(openEnumSchema).max(30),
    })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      message: 'endDate is before startDate',
    }),
  cycleSettings: z.object({
    avgCycleLength: z.int().min(CYCLE_LENGTH.min).max(CYCLE_LENGTH.max),
    avgPeriodLength: z.int().min(PERIOD_LENGTH.min).max(PERIOD_LENGTH.max),
    remindPeriod: z.boolean(),
    remindFertile: z.boolean(),
  }),
};
