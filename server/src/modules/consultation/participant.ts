import { isDeepStrictEqual } from 'node:util';

import type { Dependencies } from '../../dependencies.ts';
import { createHttpError } from '../../http/errors.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { canOpenRoomSocket } from '../../shared/consultation.ts';
import { MINUTE_MS } from '../../shared/time.ts';
import { authenticateToken } from '../auth/sessions.ts';
import { recordJoin } from '../booking/attendance.ts';
import { createBookingError } from '../booking/errors.ts';
import {
  getParticipantBooking,
  getVisibleNote,
  serializeBooking,
  type ParticipantBooking,
} from '../booking/queries.ts';
import type { ClientEvent, JoinEvent, ServerEvent } from './events.ts';
import { listMessages, storeMessage } from './messages.ts';
import { publishNotification, type RoomNotification } from './notifications.ts';
import { listConnections, registerConnection } from './presence.ts';
import type { NewMessage } from './schemas.ts';
import { canStartCall, findSignal, publishSignal } from './signals.ts';

const JOINS_PER_USER: RateLimit = { name: 'room-joins', maxCount: 120, windowMs: MINUTE_MS };

/** One authenticated socket in a room. Calls must not overlap, and a rejection closes the socket. */
export interface Participant {
  handleEvent(event: ClientEvent): Promise<void>;
  handleNotification(notification: RoomNotification): Promise<void>;
  applyTimeRules(): Promise<void>;
}

interface ParticipantSocket {
  connectionId: string;
  bookingId: string;
  sendEvent(event: ServerEvent): void;
}

function assertRoomIsOpen(booking: ParticipantBooking, now: Date): void {
  if (!canOpenRoomSocket(booking, now)) {
    throw createBookingError(
      'booking_not_joinable',
      `room of a ${booking.state} booking is closed`,
    );
  }
}

function createChangeEvent(previous: ParticipantBooking, current: ParticipantBooking): ServerEvent {
  if (current.endedAt && !previous.endedAt) {
    return { type: 'session_end', booking: serializeBooking(current) };
  }
  if (getVisibleNote(current) !== getVisibleNote(previous)) {
    return { type: 'note', note: getVisibleNote(current) };
  }
  return { type: 'booking', booking: serializeBooking(current) };
}

/** Authenticates the socket, records the join, and replays the messages after `afterSequence`. */
export async function joinRoom(
  dependencies: Dependencies,
  { connectionId, bookingId, sendEvent }: ParticipantSocket,
  { token, afterSequence }: JoinEvent,
): Promise<Participant> {
  const { db, clock } = dependencies;
  const { userId, sessionId } = await authenticateToken(dependencies, token);
  await enforceRateLimit(dependencies, JOINS_PER_USER, userId);

  let booking = await getParticipantBooking(db, bookingId, userId, clock.now());
  const { role } = booking;
  let lastSequence = afterSequence;
  let lastPeerConnectionIds: string | undefined;

  async function sendNewMessages(): Promise<void> {
    const { messages, hasMore } = await listMessages(db, booking, lastSequence);
    for (const message of messages) {
      sendEvent({ type: 'message', ...message });
      lastSequence = message.sequence;
    }
    if (hasMore) {
      await sendNewMessages();
    }
  }

  // Also sent when the peer only replaced her socket, since she may have missed a call signal.
  async function sendPresence(): Promise<void> {
    const connections = await listConnections(db, bookingId);
    if (!connections.some(({ id }) => id === connectionId)) {
      throw createHttpError('unauthorized', 'session was revoked or opened another socket');
    }
    const peerConnections = connections.filter((connection) => connection.role !== role);
    const peerConnectionIds = peerConnections.map(({ id }) => id).join();
    if (peerConnectionIds !== lastPeerConnectionIds) {
      lastPeerConnectionIds = peerConnectionIds;
      sendEvent({ type: 'presence', isPeerOnline: peerConnections.length > 0 });
    }
  }

  async function sendBookingChange(): Promise<void> {
    const previous = booking;
    booking = await getParticipantBooking(db, bookingId, userId, clock.now());
    if (!isDeepStrictEqual(serializeBooking(previous), serializeBooking(booking))) {
      sendEvent(createChangeEvent(previous, booking));
    }
    assertRoomIsOpen(booking, clock.now());
  }

  async function sendSignal(signalId: string): Promise<void> {
    const signal = await findSignal(db, signalId);
    if (signal) {
      sendEvent({ type: 'signal', signal });
    }
  }

  async function acknowledgeMessage(message: NewMessage): Promise<void> {
    const ack = await storeMessage(db, { bookingId, senderId: userId }, message, clock.now());
    // The sender already has this message, so she does not pay to download it.
    if (ack.result.status === 'accepted' && ack.result.sequence === lastSequence + 1) {
      lastSequence += 1;
    }
    sendEvent({ type: 'ack', ...ack });
  }

  async function handleEvent(event: ClientEvent): Promise<void> {
    switch (event.type) {
      case 'message':
        return acknowledgeMessage(event);
      case 'typing':
        return publishNotification(db, { type: 'typing', bookingId, senderRole: role });
      case 'signal':
        return canStartCall(booking, clock.now())
          ? publishSignal(db, booking, event.signal, clock.now())
          : sendEvent({ type: 'error', message: 'signal: expected a running video consultation' });
      case 'join':
        return sendEvent({ type: 'error', message: 'join: socket has already joined' });
    }
  }

  async function handleNotification(notification: RoomNotification): Promise<void> {
    if ('senderRole' in notification && notification.senderRole === role) {
      return;
    }
    switch (notification.type) {
      case 'message':
        return sendNewMessages();
      case 'presence':
        return sendPresence();
      case 'booking':
        return sendBookingChange();
      case 'typing':
        return sendEvent({ type: 'typing' });
      case 'signal':
        return sendSignal(notification.signalId);
    }
  }

  async function applyTimeRules(): Promise<void> {
    if (!booking.deadlineAt || booking.deadlineAt <= clock.now()) {
      await sendBookingChange();
    }
  }

  assertRoomIsOpen(booking, clock.now());
  if (!booking.endedAt) {
    booking = await recordJoin(db, bookingId, userId, clock.now());
  }
  await registerConnection(db, { id: connectionId, bookingId, sessionId, role }, clock.now());
  await sendNewMessages();
  sendEvent({ type: 'ready', booking: serializeBooking(booking) });
  await sendPresence();
  return { handleEvent, handleNotification, applyTimeRules };
}
