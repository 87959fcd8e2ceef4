import { z } from 'zod';

import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { defineRoute } from '../../http/route.ts';
import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { MAX_NOTE_LENGTH } from '../../shared/booking.ts';
import { MAX_MESSAGE_BATCH_SIZE } from '../../shared/consultation.ts';
import { MINUTE_MS } from '../../shared/time.ts';
import { createBookingError } from '../booking/errors.ts';
import { saveNote } from '../booking/note.ts';
import { getParticipantBooking, serializeBooking } from '../booking/queries.ts';
import { bookingSchema } from '../booking/schemas.ts';
import { createIceConfiguration } from './iceConfiguration.ts';
import { listMessages, storeMessage } from './messages.ts';
import {
  consultationPageSchema,
  iceConfigurationSchema,
  messageAckSchema,
  newMessageSchema,
  sequenceSchema,
  type MessageAck,
} from './schemas.ts';
import { canStartCall } from './signals.ts';

const REQUESTS_PER_USER: RateLimit = { name: 'room-requests', maxCount: 120, windowMs: MINUTE_MS };

const paramsSchema = z.object({ bookingId: idSchema });

const getConsultationRoute = defineRoute({
  operationId: 'getConsultation',
  method: 'get',
  path: '/consultations/:bookingId',
  summary: 'Get a booking and a page of its transcript, without joining the room',
  params: paramsSchema,
  query: z.object({ afterSequence: z.coerce.number().pipe(sequenceSchema).default(0) }),
  response: consultationPageSchema,
  async handle({ caller, params, query }, { db, clock }) {
    const booking = await getParticipantBooking(db, params.bookingId, caller.userId, clock.now());
    return {
      booking: serializeBooking(booking),
      ...(await listMessages(db, booking, query.afterSequence)),
      serverTime: clock.now().toISOString(),
    };
  },
});

const deliverMessagesRoute = defineRoute({
  operationId: 'deliverMessages',
  method: 'put',
  path: '/consultations/:bookingId/messages',
  summary: 'Deliver queued messages in order, without joining the room',
  params: paramsSchema,
  body: z.strictObject({ messages: z.array(newMessageSchema).min(1).max(MAX_MESSAGE_BATCH_SIZE) }),
  response: z.object({ acks: z.array(messageAckSchema) }),
  async handle({ caller: { userId }, params: { bookingId }, body }, dependencies) {
    const { db, clock } = dependencies;
    await enforceRateLimit(dependencies, REQUESTS_PER_USER, userId);
    await getParticipantBooking(db, bookingId, userId, clock.now());
    const acks: MessageAck[] = [];
    for (const message of body.messages) {
      acks.push(await storeMessage(db, { bookingId, senderId: userId }, message, clock.now()));
    }
    return { acks };
  },
});

const saveNoteRoute = defineRoute({
  operationId: 'saveNote',
  method: 'put',
  path: '/consultations/:bookingId/note',
  summary: 'Replace the visit note, until 24 hours after the end',
  role: 'pro',
  params: paramsSchema,
  body: z.strictObject({ text: createTextSchema(MAX_NOTE_LENGTH) }),
  response: bookingSchema,
  async handle({ caller: { userId }, params, body }, dependencies) {
    const { db, clock } = dependencies;
    await enforceRateLimit(dependencies, REQUESTS_PER_USER, userId);
    return serializeBooking(await saveNote(db, params.bookingId, userId, body.text, clock.now()));
  },
});

const getIceConfigurationRoute = defineRoute({
  operationId: 'getIceConfiguration',
  method: 'get',
  path: '/consultations/:bookingId/ice-configuration',
  summary: "Get short-lived credentials for the operator's TURN server",
  params: paramsSchema,
  response: iceConfigurationSchema,
  async handle({ caller, params }, dependencies) {
    const { db, clock, config } = dependencies;
    await enforceRateLimit(dependencies, REQUESTS_PER_USER, caller.userId);
    const booking = await getParticipantBooking(db, params.bookingId, caller.userId, clock.now());
    if (!canStartCall(booking, clock.now())) {
      throw createBookingError(
        'booking_not_joinable',
        `booking has mode "${booking.mode}" and state "${booking.state}", expected a running video consultation`,
      );
    }
    return createIceConfiguration(config, clock.now());
  },
});

export const CONSULTATION_ROUTES = [
  getConsultationRoute,
  deliverMessagesRoute,
  saveNoteRoute,
  getIceConfigurationRoute,
];
