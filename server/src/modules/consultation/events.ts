// The frames of `/ws?bookingId=`. Each is one JSON object.
import { z } from 'zod';

import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { bookingSchema } from '../booking/schemas.ts';
import {
  messageAckSchema,
  newMessageSchema,
  roomMessageSchema,
  sequenceSchema,
} from './schemas.ts';

export const MAX_FRAME_BYTES = 32 * 1024;

/** zod-openapi renders a component as input too, so a reference would split `Booking` in two. */
const inlineBookingSchema = z.object(bookingSchema.shape);

/** Not trimmed: a session description must keep its final line break. */
const signallingTextSchema = z.string().regex(/^[\t\r\n -~]*$/, 'expected printable ASCII');

export const callEndReasonSchema = z.enum([
  'hang_up',
  'weak_network',
  'permission_denied',
  'device_unavailable',
  'background',
]);

const callStateSignalSchema = z.strictObject({
  kind: z.literal('state'),
  callId: idSchema.nullable().meta({ description: 'New each time the sender starts a call' }),
  media: z.enum(['video', 'audio', 'chat']),
  reason: callEndReasonSchema.nullable().meta({ description: 'Why `media` stepped down' }),
  isMicrophoneEnabled: z.boolean(),
  isCameraEnabled: z.boolean(),
});

/** Identifies one peer connection, so that a signal from an earlier attempt is ignored. */
const negotiationFields = { senderCallId: idSchema, recipientCallId: idSchema };

export const callSignalSchema = z.discriminatedUnion('kind', [
  callStateSignalSchema,
  z.strictObject({ kind: z.literal('offer'), ...negotiationFields, sdp: signallingTextSchema }),
  z.strictObject({ kind: z.literal('answer'), ...negotiationFields, sdp: signallingTextSchema }),
  z.strictObject({
    kind: z.literal('candidate'),
    ...negotiationFields,
    candidate: signallingTextSchema.max(1024),
    sdpMid: createTextSchema(64).nullable(),
    sdpMLineIndex: z.int().min(0).max(16).nullable(),
  }),
]);

export const clientEventSchema = z
  .discriminatedUnion('type', [
    z.strictObject({
      type: z.literal('join'),
      token: z.string().max(256),
      afterSequence: sequenceSchema,
    }),
    newMessageSchema.extend({ type: z.literal('message') }),
    z.strictObject({ type: z.literal('typing') }),
    z.strictObject({ type: z.literal('signal'), signal: callSignalSchema }),
  ])
  .meta({ description: 'A frame sent to /ws?bookingId=. The first must be `join`.' });

export const serverEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready'), booking: inlineBookingSchema }),
    z.object({ type: z.literal('message'), ...roomMessageSchema.shape }),
    z.object({ type: z.literal('ack'), ...messageAckSchema.shape }),
    z.object({ type: z.literal('typing') }),
    z.object({ type: z.literal('presence'), isPeerOnline: z.boolean() }),
    z.object({ type: z.literal('signal'), signal: callSignalSchema }),
    z.object({ type: z.literal('booking'), booking: inlineBookingSchema }),
    z.object({ type: z.literal('session_end'), booking: inlineBookingSchema }),
    z.object({ type: z.literal('note'), note: z.string().nullable() }),
    z.object({ type: z.literal('heartbeat') }),
    z.object({ type: z.literal('error'), message: z.string() }),
  ])
  .meta({ description: 'A frame received from /ws?bookingId=.' });

export type CallSignal = z.infer<typeof callSignalSchema>;
export type ClientEvent = z.infer<typeof clientEventSchema>;
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type JoinEvent = Extract<ClientEvent, { type: 'join' }>;
type ErrorEvent = Extract<ServerEvent, { type: 'error' }>;

/** Returns the frame's event, or the `error` event that answers an invalid frame. */
export function parseClientFrame(text: string): ClientEvent | ErrorEvent {
  try {
    return clientEventSchema.parse(JSON.parse(text));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const field = issue?.path.join('.') || 'frame';
    return { type: 'error', message: `${field}: ${issue?.message ?? 'expected JSON'}` };
  }
}
