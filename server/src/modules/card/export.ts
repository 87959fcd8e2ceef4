import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../db/database.ts';
import { instantSchema } from '../../http/schemas.ts';
import { cardCodeSchema } from '../records/data/card.ts';
import { listAccesses } from './accesses.ts';
import { cardAccessSchema } from './schemas.ts';
import { cardCodes, cardShares } from './tables.ts';

export const cardExportSchema = z.object({
  codes: z.array(cardCodeSchema).meta({ description: 'The current code and the replaced ones' }),
  lastShareExpiresAt: instantSchema.nullable(),
  accesses: z.array(cardAccessSchema),
});

export async function exportCard(
  db: Queryable,
  userId: string,
): Promise<z.infer<typeof cardExportSchema>> {
  const codeRows = await db.select().from(cardCodes).where(eq(cardCodes.userId, userId));
  const [share] = await db.select().from(cardShares).where(eq(cardShares.memberId, userId));
  return {
    codes: codeRows.map(({ cardCode }) => cardCode),
    lastShareExpiresAt: share?.expiresAt.toISOString() ?? null,
    accesses: await listAccesses(db, userId),
  };
}
