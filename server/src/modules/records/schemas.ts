import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/schemas.ts';
import { MAX_UPLOAD_BATCH_SIZE } from '../../shared/records.ts';

const recordFields = {
  type: z.string().max(40),
  id: idSchema,
  data: z
    .record(z.string(), z.unknown())
    .nullable()
    .meta({ description: 'See RecordDataByType. Null deletes the record' }),
  updatedAt: instantSchema,
};

const mutationSchema = z
  .object({ mutationId: idSchema, ...recordFields })
  .meta({ id: 'RecordMutation' });

export const serverRecordSchema = z.object(recordFields).meta({ id: 'ServerRecord' });

const mutationResultSchema = z
  .object({
    mutationId: idSchema,
    status: z.enum(['applied', 'superseded', 'rejected']),
    current: serverRecordSchema
      .optional()
      .meta({ description: 'The stored version, when it differs from the uploaded one' }),
    reason: z.string().optional().meta({ description: 'Why the record was rejected' }),
  })
  .meta({ id: 'MutationResult' });

export const uploadSchema = z.object({
  mutations: z.array(mutationSchema).min(1).max(MAX_UPLOAD_BATCH_SIZE),
});

export const uploadResultSchema = z.object({
  results: z.array(mutationResultSchema),
  previousCursor: z
    .number()
    .meta({ description: 'A client at this cursor can advance to `cursor` without a download' }),
  cursor: z.number(),
});

export const changesQuerySchema = z.object({
  cursor: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .default(0),
});

export const changesPageSchema = z.object({
  records: z.array(serverRecordSchema),
  cursor: z.number().meta({
    description: 'Lower than the requested cursor after the server was restored from a backup',
  }),
  hasMore: z.boolean(),
  serverTime: instantSchema,
  revisions: z
    .object({ profile: z.number(), bookings: z.number(), content: z.number() })
    .meta({ id: 'Revisions' }),
});

export type RecordMutation = z.infer<typeof mutationSchema>;
export type ServerRecord = z.infer<typeof serverRecordSchema>;
export type MutationResult = z.infer<typeof mutationResultSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type ChangesPage = z.infer<typeof changesPageSchema>;
