import type { EmailSender } from '../../src/delivery/emailSender.ts';
import type { SmsSender } from '../../src/delivery/smsSender.ts';

export interface SentMessage {
  to: string;
  text: string;
  subject?: string;
}

/** Stands in for both SMTP and the SMS gateway: it passes each message to `onSend`. */
export function createFakeSender(onSend: (message: SentMessage) => void): EmailSender & SmsSender {
  return { send: async (message: SentMessage) => onSend(message) };
}

export function findLastCode(messages: SentMessage[]): string | null {
  return messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []).at(-1) ?? null;
}
