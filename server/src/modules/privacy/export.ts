import { z } from 'zod';

import type { Database } from '../../db/database.ts';
import { instantSchema } from '../../http/schemas.ts';
import { userSchema } from '../account/schemas.ts';
import { getUser, serializeUser } from '../account/service.ts';
import { aiThreadExportSchema, exportAiThread } from '../assistant/export.ts';
import { hasPin } from '../auth/pins.ts';
import { sessionSchema } from '../auth/schemas.ts';
import { listSessions, type Caller } from '../auth/sessions.ts';
import { bookingExportSchema, exportBookings } from '../booking/export.ts';
import { cardExportSchema, exportCard } from '../card/export.ts';
import { consultationExportSchema, exportConsultationMessages } from '../consultation/export.ts';
import { listUserRecords } from '../records/download.ts';
import { serverRecordSchema } from '../records/schemas.ts';

export const serverExportSchema = z
  .object({
    profile: userSchema,
    consent: z.object({ version: z.number().nullable(), acceptedAt: instantSchema.nullable() }),
    hasPin: z.boolean(),
    sessions: z.array(sessionSchema),
    records: z.array(serverRecordSchema),
    ...bookingExportSchema.shape,
    consultationMessages: consultationExportSchema,
    assistantThread: aiThreadExportSchema,
    card: cardExportSchema,
  })
  .meta({ id: 'ServerExport' });

/** Reads everything that the server holds about the caller, from one snapshot. */
export function exportUserData(
  db: Database,
  caller: Caller,
): Promise<z.infer<typeof serverExportSchema>> {
  const { userId } = caller;
  return db.transaction(
    async (transaction) => {
      const user = await getUser(transaction, userId);
      return {
        profile: serializeUser(user),
        consent: {
          version: user.consentVersion,
          acceptedAt: user.consentedAt?.toISOString() ?? null,
        },
        hasPin: await hasPin(transaction, userId),
        sessions: await listSessions(transaction, caller),
        records: await listUserRecords(transaction, userId),
        ...(await exportBookings(transaction, userId)),
        consultationMessages: await exportConsultationMessages(transaction, userId),
        assistantThread: await exportAiThread(transaction, userId),
        card: await exportCard(transaction, userId),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
