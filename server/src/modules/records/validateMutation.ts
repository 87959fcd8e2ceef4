import type { z } from 'zod';

import { SINGLETON_RECORD_ID } from '../../shared/records.ts';
import { recordDataByTypeSchema, SINGLETON_RECORD_TYPES } from './data/index.ts';
import type { RecordMutation } from './schemas.ts';

const DATA_SCHEMAS = new Map<string, z.ZodType<Record<string, unknown>>>(
  Object.entries(recordDataByTypeSchema.shape),
);

type Validation =
  { isValid: true; data: RecordMutation['data'] } | { isValid: false; reason: string };

/** Checks the shape only. Rules that depend on today's date or on other records apply on entry, in the app. */
export function validateMutation({ type, id, data }: RecordMutation): Validation {
  const schema = DATA_SCHEMAS.get(type);
  if (!schema) {
    return { isValid: false, reason: `type "${type}" is unknown` };
  }
  if (SINGLETON_RECORD_TYPES.has(type) && id !== SINGLETON_RECORD_ID) {
    return {
      isValid: false,
      reason: `type "${type}" has id ${id}, expected ${SINGLETON_RECORD_ID}`,
    };
  }
  const result = schema.nullable().safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { isValid: false, reason: `data.${issue?.path.join('.')}: ${issue?.message}` };
  }
  return { isValid: true, data: result.data };
}
