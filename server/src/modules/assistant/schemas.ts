import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, languageSchema } from '../../http/schemas.ts';
import { EMERGENCY_CATEGORIES } from '../../shared/emergency/categories.ts';
import { MAX_MESSAGE_LENGTH } from '../../shared/message.ts';

const aiReplySchema = z
  .object({
    kind: z.enum(['emergency', 'doseReferral', 'greeting', 'model', 'library', 'noAnswer']),
    emergencyCategory: z.enum(EMERGENCY_CATEGORIES).nullable(),
    heading: z.string().optional().describe('Set on a library passage'),
    body: z.string(),
    disclaimer: z.string(),
    articles: z.array(z.object({ id: z.string(), title: z.string() })),
  })
  .meta({ id: 'AiReply' });

export const aiTurnSchema = z
  .object({ id: idSchema, body: z.string(), sentAt: instantSchema, reply: aiReplySchema })
  .meta({ id: 'AiTurn', description: "A member's message and the assistant's reply to it" });

export const aiQuestionSchema = z
  .object({
    id: idSchema,
    body: createTextSchema(MAX_MESSAGE_LENGTH).min(1),
    language: languageSchema.optional().describe("Defaults to the profile's language"),
    isPregnant: z.boolean().optional().describe('Used by the emergency check only, and not stored'),
  })
  .meta({ id: 'AiQuestion' });

export type AiReply = z.infer<typeof aiReplySchema>;
export type AiTurn = z.infer<typeof aiTurnSchema>;
export type AiQuestion = z.infer<typeof aiQuestionSchema>;
