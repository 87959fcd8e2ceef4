import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../db/database.ts';
import { findProfessionalProfile } from './professionals.ts';
import { selectReadableBookings, serializeBooking } from './queries.ts';
import { bookingSchema, professionalProfileSchema, slotSchema } from './schemas.ts';
import { bookings, slots } from './tables.ts';

export const bookingExportSchema = z.object({
  bookings: z
    .array(bookingSchema)
    .meta({ description: "Empty for a professional: bookings are the members' health data" }),
  professional: professionalProfileSchema.nullable(),
  slots: z.array(slotSchema),
});

export async function exportBookings(
  db: Queryable,
  userId: string,
): Promise<z.infer<typeof bookingExportSchema>> {
  const bookingRows = await selectReadableBookings(db, userId, eq(bookings.memberId, userId));
  const slotRows = await db
    .select({
      id: slots.id,
      start: slots.start,
      durationMin: slots.durationMin,
      mode: slots.mode,
      state: slots.state,
    })
    .from(slots)
    .where(and(eq(slots.proId, userId), isNull(slots.deletedAt)))
    .orderBy(slots.start);
  return {
    bookings: bookingRows.map(serializeBooking),
    professional: await findProfessionalProfile(db, userId),
    slots: slotRows.map((row) => ({ ...row, start: row.start.toISOString() })),
  };
}
