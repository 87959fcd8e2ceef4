import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { instantSchema } from '../../http/schemas.ts';
import { MAX_LISTED_TURN_COUNT } from '../../shared/assistant.ts';
import { answerQuestion } from './answerQuestion.ts';
import { aiQuestionSchema, aiTurnSchema } from './schemas.ts';
import { deleteThread, listRecentTurns } from './threads.ts';

export const sendAiMessageRoute = defineRoute({
  operationId: 'sendAiMessage',
  method: 'post',
  path: '/ai/messages',
  summary: 'Ask the assistant a question. Repeating an id returns the first answer',
  role: 'member',
  body: aiQuestionSchema,
  response: aiTurnSchema,
  handle: ({ caller, body }, dependencies) => answerQuestion(dependencies, caller.userId, body),
});

export const listAiMessagesRoute = defineRoute({
  operationId: 'listAiMessages',
  method: 'get',
  path: '/ai/messages',
  summary: "List the latest turns of the caller's thread, oldest first",
  role: 'member',
  query: z.object({
    lastSentAt: instantSchema.optional().describe('`sentAt` of the latest turn that the app has'),
  }),
  response: z.object({
    turns: z
      .array(aiTurnSchema)
      .nullable()
      .describe('Null when the thread still ends at `lastSentAt`'),
  }),
  async handle({ caller, query }, { db }) {
    const turns = await listRecentTurns(db, caller.userId, MAX_LISTED_TURN_COUNT);
    const isUnchanged = query.lastSentAt !== undefined && turns.at(-1)?.sentAt === query.lastSentAt;
    return { turns: isUnchanged ? null : turns };
  },
});

export const deleteAiMessagesRoute = defineRoute({
  operationId: 'deleteAiMessages',
  method: 'delete',
  path: '/ai/messages',
  summary: "Delete the caller's thread",
  role: 'member',
  handle: ({ caller }, { db }) => deleteThread(db, caller.userId),
});
