import { randomUUID } from 'node:crypto';

import type { Booking } from '@/lib/booking/bookings';
import type { Slot } from '@/lib/booking/slots';

import { createTestApp, START_TIME } from './renderApp';

type TestApp = ReturnType<typeof createTestApp>;

export const MIDWIFE = {
  id: randomUUID(),
  displayName: 'Akossiwa Mensah',
  specialty: 'midwife',
} as const;

export function buildSlot(start: string, fields: Partial<Slot> = {}): Slot {
  return { id: randomUUID(), start, durationMin: 30, mode: 'chat', state: 'open', ...fields };
}

/** By default, confirmed for 10:30 on the day after START_TIME. */
export function buildBooking(fields: Partial<Booking> = {}): Booking {
  return {
    id: randomUUID(),
    slotId: randomUUID(),
    start: '2027-03-23T10:30:00.000Z',
    durationMin: 30,
    mode: 'chat',
    topic: 'sti',
    country: 'TG',
    state: 'confirmed',
    reason: null,
    note: null,
    createdAt: START_TIME,
    memberJoinedAt: null,
    proJoinedAt: null,
    endedAt: null,
    professional: MIDWIFE,
    member: { displayName: 'Afi', ageBand: '20-24', language: 'fr' },
    ...fields,
  };
}

/** Replaces the in-memory server's bookings, so that the next sync reports a change. */
export function setServerBookings(
  { server }: TestApp,
  bookings: Booking[],
  historyCursor: string | null = null,
) {
  server.revisions.bookings += 1;
  const revision = server.revisions.bookings;
  server.setHandler('get', '/bookings', () => ({ bookings, historyCursor, revision }));
}

export async function renderWithBookings(route: string, bookings: Booking[], user = {}) {
  const app = createTestApp();
  setServerBookings(app, bookings);
  await app.signIn(user);
  await app.renderRoute(route);
  return app;
}

export function listRequests({ server }: TestApp, method: string, pathPrefix: string) {
  return server.requests.filter(
    (request) => request.method === method && request.path.startsWith(pathPrefix),
  );
}
