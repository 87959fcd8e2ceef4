import { randomUUID } from 'node:crypto';

import { and, gt, lt } from 'drizzle-orm';

import { getOnlyRow } from '../../src/db/database.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { HttpError } from '../../src/http/errors.ts';
import { performBookingAction } from '../../src/modules/booking/actions.ts';
import { listCurrentBookings } from '../../src/modules/booking/queries.ts';
import { requestBooking } from '../../src/modules/booking/requestBooking.ts';
import { markSlotsDeleted } from '../../src/modules/booking/slots.ts';
import { slots } from '../../src/modules/booking/tables.ts';
import { isOpenBooking } from '../../src/shared/booking.ts';
import { getSlotEnd, JOIN_LEAD_TIME_MS } from '../../src/shared/bookingTimes.ts';
import { MINUTE_MS } from '../../src/shared/time.ts';
import { ensureUser, TEST_LOGIN_DOMAIN } from '../testLogins.ts';
import { OTHER_PROFESSIONALS, seedProfessional, TOGO_MIDWIFE } from './professionals.ts';

const START_ROUNDING_MS = 5 * MINUTE_MS;

/** Confirms a video booking whose room is already open, unless the professional has one at that time. */
async function seedJoinableBooking(
  { db, clock }: Dependencies,
  memberId: string,
  proId: string,
): Promise<void> {
  const now = clock.now();
  const latestStartMs = now.getTime() + JOIN_LEAD_TIME_MS;
  const start = new Date(latestStartMs - (latestStartMs % START_ROUNDING_MS));
  const end = getSlotEnd({ start, durationMin: 30 });

  const { bookings } = await listCurrentBookings(db, { userId: proId, role: 'pro' }, now);
  if (bookings.some((booking) => isOpenBooking(booking) && new Date(booking.start) < end)) {
    return;
  }

  await markSlotsDeleted(db, proId, and(lt(slots.start, end), gt(slots.end, start)), now);
  const slot = getOnlyRow(
    await db
      .insert(slots)
      .values({ proId, start, end, durationMin: 30, mode: 'video' })
      .returning(),
  );
  const { id } = await requestBooking(
    db,
    memberId,
    { id: randomUUID(), slotId: slot.id, topic: 'contraception', country: 'TG' },
    now,
  );
  await performBookingAction(db, id, proId, 'accept', now);
}

export async function seedBookings(dependencies: Dependencies): Promise<void> {
  const member = await ensureUser(dependencies, {
    email: `member@${TEST_LOGIN_DOMAIN}`,
    displayName: 'Afi',
  });
  for (const professional of OTHER_PROFESSIONALS) {
    await seedProfessional(dependencies, professional);
  }
  const midwifeId = await seedProfessional(dependencies, TOGO_MIDWIFE);
  if (!midwifeId) {
    return;
  }
  try {
    await seedJoinableBooking(dependencies, member.id, midwifeId);
  } catch (error) {
    // A rule can refuse it after earlier use, such as three open bookings. The server still starts.
    if (!(error instanceof HttpError)) {
      throw error;
    }
    console.warn(`Seed skipped the joinable booking: ${error.message}`);
  }
}
