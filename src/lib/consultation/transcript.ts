import type { Schemas } from '@/types/models';

export type RoomMessage = Schemas['RoomMessage'];

export interface Transcript {
  messages: readonly RoomMessage[];
  /** The number of oldest messages that the offline copy dropped. They are downloaded on request. */
  omittedCount: number;
}

/** Returns the messages in sequence order, each once. Returns `messages` itself when nothing is new. */
export function mergeMessages(
  messages: readonly RoomMessage[],
  receivedMessages: readonly RoomMessage[],
): readonly RoomMessage[] {
  const knownIds = new Set(messages.map(({ id }) => id));
  const newMessages = receivedMessages.filter(({ id }) => !knownIds.has(id));
  return newMessages.length === 0
    ? messages
    : [...messages, ...newMessages].sort((first, second) => first.sequence - second.sequence);
}

/** The last sequence before the first gap, after which the server must replay. */
export function getContiguousSequence({ messages, omittedCount }: Transcript): number {
  const gapIndex = messages.findIndex(
    ({ sequence }, index) => sequence !== omittedCount + index + 1,
  );
  return omittedCount + (gapIndex === -1 ? messages.length : gapIndex);
}

/** Returns the latest items whose JSON fits in `maxJsonLength` characters. */
export function takeLatestItems<Item>(items: readonly Item[], maxJsonLength: number): Item[] {
  let jsonLength = 0;
  for (let index = items.length - 1; index >= 0; index -= 1) {
    jsonLength += JSON.stringify(items[index]).length;
    if (jsonLength > maxJsonLength) {
      return items.slice(index + 1);
    }
  }
  return [...items];
}

export function truncateTranscript(
  { messages, omittedCount }: Transcript,
  maxJsonLength: number,
): Transcript {
  const latestMessages = takeLatestItems(messages, maxJsonLength);
  const lastOmittedMessage = messages[messages.length - latestMessages.length - 1];
  return { messages: latestMessages, omittedCount: lastOmittedMessage?.sequence ?? omittedCount };
}
