import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, roleSchema } from '../../http/schemas.ts';
import { MAX_MESSAGE_LENGTH } from '../../shared/message.ts';
import { bookingSchema } from '../booking/schemas.ts';

export const sequenceSchema = z.int32().min(0);

export const newMessageSchema = z.strictObject({
  id: idSchema,
  body: createTextSchema(MAX_MESSAGE_LENGTH).min(1),
  sentAt: instantSchema,
});

export const roomMessageSchema = z
  .object({
    id: idSchema,
    sequence: sequenceSchema,
    senderRole: roleSchema,
    body: z.string(),
    sentAt: instantSchema,
  })
  .meta({ id: 'RoomMessage' });

export const messageAckSchema = z
  .object({
    id: idSchema,
    result: z.discriminatedUnion('status', [
      z.object({ status: z.literal('accepted'), sequence: sequenceSchema, sentAt: instantSchema }),
      z.object({
        status: z.literal('rejected'),
        reason: z.enum(['room_closed', 'room_full', 'id_conflict']),
      }),
    ]),
  })
  .meta({ id: 'MessageAck' });

export const consultationPageSchema = z
  .object({
    booking: bookingSchema,
    messages: z.array(roomMessageSchema),
    hasMore: z.boolean(),
    serverTime: instantSchema,
  })
  .meta({ id: 'ConsultationPage' });

export const iceConfigurationSchema = z
  .object({
    iceServers: z.array(
      z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
    ),
    iceTransportPolicy: z.enum(['all', 'relay']),
  })
  .meta({ id: 'IceConfiguration' });

export type NewMessage = z.infer<typeof newMessageSchema>;
export type RoomMessage = z.infer<typeof roomMessageSchema>;
export type MessageAck = z.infer<typeof messageAckSchema>;
export type IceConfiguration = z.infer<typeof iceConfigurationSchema>;
