import type { Role } from '@shared/profile';

import type { CallNotice } from './callSignals';
import type { RoomMessage } from './transcript';

/** A message that the server has not accepted. `pending` is false once the server rejected it. */
export interface QueuedMessage {
  id: string;
  bookingId: string;
  body: string;
  sentAt: string;
  pending: boolean;
}

interface ThreadMessage {
  id: string;
  body: string;
  sentAt: string;
  isOwn: boolean;
  delivery?: 'pending' | 'sent' | 'failed';
}

export type ThreadItem = ThreadMessage | CallNotice;

interface ThreadSources {
  role: Role;
  messages: readonly RoomMessage[];
  queuedMessages: readonly QueuedMessage[];
  notices: readonly CallNotice[];
}

/** Stored messages in the server's order, then queued ones, with each notice at its time. */
export function buildThread({
  role,
  messages,
  queuedMessages,
  notices,
}: ThreadSources): ThreadItem[] {
  const items = messages.map(({ id, body, sentAt, senderRole }): ThreadItem => {
    const isOwn = senderRole === role;
    return { id, body, sentAt, isOwn, delivery: isOwn ? 'sent' : undefined };
  });

  const storedIds = new Set(messages.map(({ id }) => id));
  for (const { id, body, sentAt, pending } of queuedMessages) {
    if (!storedIds.has(id)) {
      items.push({ id, body, sentAt, isOwn: true, delivery: pending ? 'pending' : 'failed' });
    }
  }

  for (const notice of notices) {
    const nextIndex = items.findIndex(({ sentAt }) => sentAt > notice.sentAt);
    items.splice(nextIndex === -1 ? items.length : nextIndex, 0, notice);
  }
  return items;
}
