import { MAX_MESSAGE_BATCH_SIZE } from '@shared/consultation';

import { readData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/RequestError';
import type { QueuedMessage } from '@/lib/consultation/buildThread';
import { takeLatestItems, type RoomMessage } from '@/lib/consultation/transcript';
import type { Schemas } from '@/types/models';

import type { Account } from '../account';
import type { StoredValue, ValueStore } from '../valueStore';

// In JSON characters. Together they keep the encrypted value under 600 kB, whatever the script.
const MAX_PENDING_LENGTH = 120_000;
const MAX_REJECTED_LENGTH = 25_000;

export const OUTBOX: StoredValue<QueuedMessage[]> = { key: 'roomOutbox', initialValue: [] };

export class OutboxFullError extends Error {}

export function listPendingMessages(values: ValueStore, bookingId: string): QueuedMessage[] {
  return values
    .getValue(OUTBOX)
    .filter((message) => message.pending && message.bookingId === bookingId);
}

/** Resolves when the message is on disk. A full outbox refuses it and drops no earlier message. */
export function enqueueMessage(
  values: ValueStore,
  message: Omit<QueuedMessage, 'pending'>,
): Promise<void> {
  return values.updateValue(OUTBOX, (outbox) => {
    const pendingMessages = [...outbox, { ...message, pending: true }].filter(
      ({ pending }) => pending,
    );
    if (JSON.stringify(pendingMessages).length > MAX_PENDING_LENGTH) {
      throw new OutboxFullError(`pending messages exceed ${MAX_PENDING_LENGTH} characters`);
    }
    const rejectedMessages = outbox.filter(({ pending }) => !pending);
    return [...takeLatestItems(rejectedMessages, MAX_REJECTED_LENGTH), ...pendingMessages];
  });
}

/** Passes the accepted messages to `onAccepted`, then removes them and marks the rejected ones. */
export async function applyAcks(
  account: Account,
  acks: Schemas['MessageAck'][],
  onAccepted: (messages: RoomMessage[]) => unknown,
): Promise<void> {
  const resultsById = new Map(acks.map(({ id, result }) => [id, result]));
  const senderRole = account.getProfile().role;
  await onAccepted(
    account.values.getValue(OUTBOX).flatMap(({ id, body }) => {
      const result = resultsById.get(id);
      return result?.status === 'accepted'
        ? [{ id, sequence: result.sequence, senderRole, body, sentAt: result.sentAt }]
        : [];
    }),
  );
  await account.values.updateValue(OUTBOX, (outbox) =>
    outbox
      .filter(({ id }) => resultsById.get(id)?.status !== 'accepted')
      .map((message) => (resultsById.has(message.id) ? { ...message, pending: false } : message)),
  );
}

async function uploadMessages(
  { api }: Account,
  bookingId: string,
  batch: QueuedMessage[],
): Promise<Schemas['MessageAck'][]> {
  try {
    const { acks } = await readData(
      api.PUT('/consultations/{bookingId}/messages', {
        params: { path: { bookingId } },
        body: { messages: batch.map(({ id, body, sentAt }) => ({ id, body, sentAt })) },
      }),
    );
    return acks;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    return batch.map(({ id }) => ({ id, result: { status: 'rejected', reason: 'room_closed' } }));
  }
}

/** Delivers a room's pending messages in order over HTTP, which does not count as joining it. */
export async function deliverMessages(
  account: Account,
  bookingId: string,
  onAccepted: (messages: RoomMessage[]) => unknown,
): Promise<void> {
  const messages = listPendingMessages(account.values, bookingId);
  for (let index = 0; index < messages.length; index += MAX_MESSAGE_BATCH_SIZE) {
    const batch = messages.slice(index, index + MAX_MESSAGE_BATCH_SIZE);
    await applyAcks(account, await uploadMessages(account, bookingId, batch), onAccepted);
  }
}
