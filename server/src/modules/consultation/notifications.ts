import { sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Role } from '../../shared/profile.ts';
import { BOOKING_CHANGE_CHANNEL } from '../booking/updates.ts';

const ROOM_CHANNEL = 'room_changed';

export const NOTIFICATION_CHANNELS = [ROOM_CHANNEL, BOOKING_CHANGE_CHANNEL];

/** Tells every instance what changed in a room. It holds no content: the instance reads that. */
export type RoomNotification = { bookingId: string } & (
  | { type: 'booking' | 'message' | 'presence' }
  | { type: 'typing'; senderRole: Role }
  | { type: 'signal'; senderRole: Role; signalId: string }
);

/** Inside a transaction, PostgreSQL delivers the notification on commit. */
export async function publishNotification(
  db: Queryable,
  notification: RoomNotification,
): Promise<void> {
  await db.execute(sql`select pg_notify(${ROOM_CHANNEL}, ${JSON.stringify(notification)})`);
}

export function parseNotification(channel: string, payload: string): RoomNotification {
  return channel === BOOKING_CHANGE_CHANNEL
    ? { type: 'booking', bookingId: payload }
    : JSON.parse(payload);
}
