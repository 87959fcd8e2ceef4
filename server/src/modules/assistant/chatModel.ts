import { z } from 'zod';

import type { Config } from '../../config.ts';

/** Leaves time, inside the app's 10 s, to answer from the library over a slow connection. */
const MODEL_TIMEOUT_MS = 7000;
const MAX_REPLY_TOKEN_COUNT = 350;
const TEMPERATURE = 0.2;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatModel {
  generateReply(messages: ChatMessage[]): Promise<string>;
}

/** The log keeps `code` and drops the message. */
export class ChatModelError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const choiceSchema = z.object({
  message: z.object({ content: z.string() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

async function readCompletion(response: Response): Promise<string> {
  if (!response.ok) {
    await response.body?.cancel();
    throw new ChatModelError(
      `http_${response.status}`,
      `MODEL_URL answered with status ${response.status}, expected 200`,
    );
  }
  const [choice] = completionSchema.parse(await response.json()).choices;
  if (choice.finish_reason === 'length') {
    throw new ChatModelError('truncated', `reply was cut at max_tokens ${MAX_REPLY_TOKEN_COUNT}`);
  }
  return choice.message.content;
}

/** Returns a client of the OpenAI-compatible API at `MODEL_URL`, or null when there is none. */
export function createChatModel(
  {
    MODEL_URL,
    MODEL_NAME,
    MODEL_API_KEY,
  }: Pick<Config, 'MODEL_URL' | 'MODEL_NAME' | 'MODEL_API_KEY'>,
  timeoutMs = MODEL_TIMEOUT_MS,
): ChatModel | null {
  if (!MODEL_URL) {
    return null;
  }
  const url = new URL(MODEL_URL);
  url.pathname = url.pathname.replace(/(\/chat\/completions)?\/*$/, '/chat/completions');

  return {
    async generateReply(messages) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(MODEL_API_KEY && { Authorization: `Bearer ${MODEL_API_KEY}` }),
        },
        body: JSON.stringify({
          model: MODEL_NAME,
          messages,
          temperature: TEMPERATURE,
          max_tokens: MAX_REPLY_TOKEN_COUNT,
        }),
        // A redirect would send the question to a host that the operator did not configure.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return readCompletion(response);
    },
  };
}
