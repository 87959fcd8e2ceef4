import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { defineRoute } from '../../http/route.ts';
import { HOUR_MS } from '../../shared/time.ts';
import { getContentRevision } from '../content/revision.ts';
import { listChanges } from './download.ts';
import {
  changesPageSchema,
  changesQuerySchema,
  uploadResultSchema,
  uploadSchema,
} from './schemas.ts';
import { uploadRecords } from './upload.ts';

const UPLOADS_PER_USER: RateLimit = { name: 'uploads-per-user', maxCount: 600, windowMs: HOUR_MS };

export const listChangesRoute = defineRoute({
  operationId: 'listRecordChanges',
  method: 'get',
  path: '/records',
  summary: 'List the records changed since a cursor, and the revisions of other data',
  query: changesQuerySchema,
  response: changesPageSchema,
  async handle({ caller, query }, dependencies) {
    return {
      ...(await listChanges(dependencies.db, caller, query.cursor)),
      serverTime: dependencies.clock.now().toISOString(),
      revisions: {
        profile: caller.profileRevision,
        bookings: caller.bookingsRevision,
        content: await getContentRevision(dependencies),
      },
    };
  },
});

export const uploadRecordsRoute = defineRoute({
  operationId: 'uploadRecords',
  method: 'put',
  path: '/records',
  summary: 'Upload a batch of record changes and get one result for each',
  body: uploadSchema,
  response: uploadResultSchema,
  async handle({ caller, body }, dependencies) {
    await enforceRateLimit(dependencies, UPLOADS_PER_USER, caller.userId);
    return uploadRecords(dependencies, caller.userId, body.mutations);
  },
});
