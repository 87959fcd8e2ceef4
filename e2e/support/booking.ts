import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import path from 'node:path';

import { BOOKING_TOPICS, type BookingAction } from '@shared/booking';

import type { Backend } from './backend';
import { ROOT_DIRECTORY } from './exportPreview';

const pg = createRequire(path.join(ROOT_DIRECTORY, 'server', 'package.json'))('pg');

/** After `createProfessional`, `device.signIn({ email: PROFESSIONAL_EMAIL })` opens her dashboard. */
export const PROFESSIONAL_EMAIL = 'akossiwa@example.org';

interface Session {
  token: string;
}

interface SlotOptions {
  start: string;
  durationMin?: 15 | 30;
  mode?: 'chat' | 'video';
}

interface BookingOptions extends SlotOptions {
  member: Session;
  professional: Session;
  topic?: string;
  country?: string;
}

async function executeSql(backend: Backend, statement: string, values: unknown[]) {
  const client = new pg.Client(backend.databaseUrl);
  await client.connect();
  try {
    await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Returns the `{ token, user }` of a new professional: by default, a verified midwife in Togo. */
export async function createProfessional(
  backend: Backend,
  {
    email = PROFESSIONAL_EMAIL,
    displayName = 'Akossiwa Mensah',
    language = 'fr',
    specialty = 'midwife',
    topics = [...BOOKING_TOPICS],
    countries = ['TG'],
    languages = ['fr'],
    verified = true,
  } = {},
) {
  const session = await backend.createSession({
    email,
    displayName,
    language,
    role: 'pro',
    ageBand: '25+',
  });
  // No route makes a professional, and starting the operator CLI for each test is slow.
  await executeSql(
    backend,
    'insert into professionals (id, specialty, topics, countries, languages, verified) values ($1, $2, $3, $4, $5, $6)',
    [session.user.id, specialty, topics, countries, languages, verified],
  );
  return session;
}

export async function listSlots(backend: Backend, { token }: Session) {
  return (await backend.callApi('GET', '/slots', { token })).slots;
}

export async function createSlot(
  backend: Backend,
  professional: Session,
  { start, durationMin = 30, mode = 'chat' }: SlotOptions,
) {
  const body = { starts: [start], durationMin, mode };
  await backend.callApi('POST', '/slots', { token: professional.token, body });
  const slots = await listSlots(backend, professional);
  return slots.find((slot: SlotOptions) => Date.parse(slot.start) === Date.parse(start));
}

export function patchBooking(
  backend: Backend,
  { token }: Session,
  bookingId: string,
  action: BookingAction,
) {
  return backend.callApi('PATCH', `/bookings/${bookingId}`, { token, body: { action } });
}

export async function createRequestedBooking(backend: Backend, options: BookingOptions) {
  const { member, professional, topic = 'contraception', country = 'TG' } = options;
  const slot = await createSlot(backend, professional, options);
  return backend.callApi('POST', '/bookings', {
    token: member.token,
    body: { id: randomUUID(), slotId: slot.id, topic, country },
  });
}

export async function createConfirmedBooking(backend: Backend, options: BookingOptions) {
  const booking = await createRequestedBooking(backend, options);
  return patchBooking(backend, options.professional, booking.id, 'accept');
}

/** Records that a participant entered the room, without opening it. */
export async function markJoined(backend: Backend, bookingId: string, role: 'member' | 'pro') {
  await executeSql(backend, `update bookings set ${role}_joined_at = start where id = $1`, [
    bookingId,
  ]);
  await executeSql(backend, 'update users set bookings_revision = bookings_revision + 1', []);
}

/** Sets only the status. The operator's command also cancels bookings and removes slots. */
export function markSuspended(backend: Backend, proId: string) {
  return executeSql(
    backend,
    'update professionals set verified = false, suspended_at = now() where id = $1',
    [proId],
  );
}
