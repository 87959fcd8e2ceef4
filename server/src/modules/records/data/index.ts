import { z } from 'zod';

import { CARD_DATA_SCHEMAS } from './card.ts';
import { CONTRACEPTION_DATA_SCHEMAS } from './contraception.ts';
import { CYCLE_DATA_SCHEMAS } from './cycle.ts';
import { PREGNANCY_DATA_SCHEMAS } from './pregnancy.ts';
import { REMINDER_DATA_SCHEMAS } from './reminders.ts';

/** Maps each record type to the schema of its `data`. The app's record types are generated from it. */
export const recordDataByTypeSchema = z.object({
  ...CYCLE_DATA_SCHEMAS,
  ...PREGNANCY_DATA_SCHEMAS,
  ...CARD_DATA_SCHEMAS,
  ...CONTRACEPTION_DATA_SCHEMAS,
  ...REMINDER_DATA_SCHEMAS,
});

export const SINGLETON_RECORD_TYPES: ReadonlySet<string> = new Set([
  'contraception',
  'cycleSettings',
  'healthCard',
  'healthProfile',
  'preferences',
]);
