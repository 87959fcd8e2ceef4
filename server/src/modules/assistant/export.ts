import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../db/database.ts';
import { countrySchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { aiTurnSchema } from './schemas.ts';
import { aiThreads, aiTurns } from './tables.ts';
import { serializeTurn } from './threads.ts';

export const aiThreadExportSchema = z
  .object({
    id: idSchema,
    country: countrySchema,
    createdAt: instantSchema,
    turns: z.array(aiTurnSchema),
  })
  .nullable();

/** Returns the member's whole thread, or null when she has none. */
export async function exportAiThread(
  db: Queryable,
  userId: string,
): Promise<z.infer<typeof aiThreadExportSchema>> {
  const [thread] = await db.select().from(aiThreads).where(eq(aiThreads.userId, userId));
  if (!thread) {
    return null;
  }
  const turnRows = await db
    .select()
    .from(aiTurns)
    .where(eq(aiTurns.aiThreadId, thread.id))
    .orderBy(aiTurns.sequence);
  return {
    id: thread.id,
    country: thread.country,
    createdAt: thread.createdAt.toISOString(),
    turns: turnRows.map(serializeTurn),
  };
}
