import { and, eq, or } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../db/database.ts';
import { idSchema } from '../../http/schemas.ts';
import { bookings } from '../booking/tables.ts';
import { serializeMessage } from './messages.ts';
import { roomMessageSchema } from './schemas.ts';
import { roomMessages } from './tables.ts';

export const consultationExportSchema = z.array(
  z.object({ bookingId: idSchema, ...roomMessageSchema.shape }),
);

/** A member gets her whole transcripts. A professional gets only the messages that she wrote. */
export async function exportConsultationMessages(
  db: Queryable,
  userId: string,
): Promise<z.infer<typeof consultationExportSchema>> {
  const rows = await db
    .select({ message: roomMessages, memberId: bookings.memberId })
    .from(roomMessages)
    .innerJoin(bookings, eq(bookings.id, roomMessages.bookingId))
    .where(
      or(
        eq(bookings.memberId, userId),
        and(eq(bookings.proId, userId), eq(roomMessages.senderId, userId)),
      ),
    )
    .orderBy(bookings.start, bookings.id, roomMessages.sequence);
  return rows.map(({ message, memberId }) => ({
    bookingId: message.bookingId,
    ...serializeMessage(message, memberId),
  }));
}
