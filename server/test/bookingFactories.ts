import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';

import { getOnlyRow } from '../src/db/database.ts';
import { performBookingAction } from '../src/modules/booking/actions.ts';
import { recordJoin } from '../src/modules/booking/attendance.ts';
import { requestBooking } from '../src/modules/booking/requestBooking.ts';
import type { BookingRequest, SlotBatch } from '../src/modules/booking/schemas.ts';
import { publishSlots } from '../src/modules/booking/slots.ts';
import {
  bookings,
  professionals,
  slots,
  type ProfessionalRow,
} from '../src/modules/booking/tables.ts';
import { BOOKING_TOPICS, type BookingAction } from '../src/shared/booking.ts';
import { addMilliseconds, DAY_MS } from '../src/shared/time.ts';
import type { setUpTestServer } from './testServer.ts';

type TestServer = ReturnType<typeof setUpTestServer>;
type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

interface SlotOptions extends Partial<Pick<SlotBatch, 'durationMin' | 'mode'>> {
  /** Offset from the test clock. The default is one day. */
  startsInMs?: number;
}

interface BookingOptions extends SlotOptions, Partial<Pick<BookingRequest, 'topic' | 'country'>> {
  member?: TestUser;
  professional?: TestUser;
}

export function buildBookingRequest(
  slotId: string,
  fields: Partial<BookingRequest> = {},
): BookingRequest {
  return { id: randomUUID(), slotId, topic: 'contraception', country: 'TG', ...fields };
}

export function createBookingFactories(server: TestServer) {
  /** A signed-in, verified midwife who covers every topic in Togo, unless `fields` says otherwise. */
  async function createProfessional({
    displayName = 'Akossiwa Mensah',
    ...fields
  }: Partial<ProfessionalRow> & { displayName?: string } = {}) {
    const user = await server.createUser({ role: 'pro', ageBand: '25+', displayName });
    await server.db.insert(professionals).values({
      id: user.id,
      specialty: 'midwife',
      topics: [...BOOKING_TOPICS],
      countries: ['TG'],
      languages: ['fr'],
      verified: true,
      ...fields,
    });
    return user;
  }

  async function createSlot(
    professional: TestUser,
    { startsInMs = DAY_MS, durationMin = 30, mode = 'chat' }: SlotOptions = {},
  ) {
    const now = server.clock.now();
    const start = addMilliseconds(now, startsInMs);
    const batch = { starts: [start.toISOString()], durationMin, mode };
    await publishSlots(server.db, professional.id, batch, now);
    return getOnlyRow(
      await server.db
        .select()
        .from(slots)
        .where(
          and(eq(slots.proId, professional.id), eq(slots.start, start), isNull(slots.deletedAt)),
        ),
    );
  }

  async function createRequestedBooking(options: BookingOptions = {}) {
    const { topic = 'contraception', country = 'TG' } = options;
    const member = options.member ?? (await server.createUser());
    const professional = options.professional ?? (await createProfessional());
    const slot = await createSlot(professional, options);
    const request = buildBookingRequest(slot.id, { topic, country });
    const booking = await requestBooking(server.db, member.id, request, server.clock.now());
    return { booking, member, professional };
  }

  function performAction(user: TestUser, bookingId: string, action: BookingAction) {
    return performBookingAction(server.db, bookingId, user.id, action, server.clock.now());
  }

  async function createConfirmedBooking(options: BookingOptions = {}) {
    const { booking, member, professional } = await createRequestedBooking(options);
    return {
      booking: await performAction(professional, booking.id, 'accept'),
      member,
      professional,
    };
  }

  function joinBooking(user: TestUser, bookingId: string) {
    return recordJoin(server.db, bookingId, user.id, server.clock.now());
  }

  /** Moves the test clock to the booking's start and records that both participants joined. */
  async function createStartedBooking(options: BookingOptions = {}) {
    const { booking, member, professional } = await createConfirmedBooking(options);
    server.clock.setTime(booking.start);
    await joinBooking(member, booking.id);
    return { booking: await joinBooking(professional, booking.id), member, professional };
  }

  async function createDoneBooking(options: BookingOptions = {}) {
    const { booking, member, professional } = await createStartedBooking(options);
    return { booking: await performAction(professional, booking.id, 'done'), member, professional };
  }

  return {
    createProfessional,
    createSlot,
    createRequestedBooking,
    createConfirmedBooking,
    createStartedBooking,
    createDoneBooking,
    joinBooking,
    postBooking: (member: TestUser, slotId: string, fields?: Partial<BookingRequest>) =>
      member.client.post('/bookings').send(buildBookingRequest(slotId, fields)),
    patchBooking: (user: TestUser, bookingId: string, action: BookingAction) =>
      user.client.patch(`/bookings/${bookingId}`).send({ action }),
    getBookingRow: async (bookingId: string) =>
      getOnlyRow(await server.db.select().from(bookings).where(eq(bookings.id, bookingId))),
    getSlotRow: async (slotId: string) =>
      getOnlyRow(await server.db.select().from(slots).where(eq(slots.id, slotId))),
  };
}
