import type { Schemas } from '@/types/models';

export type RoomMessage = Schemas['RoomMessage'];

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
export function getContiguousSequence(messages: readonly RoomMessage[]): number {
  const gapIndex = messages.findIndex(({ sequence }, index) => sequence !== index + 1);
  return gapIndex === -1 ? messages.length : gapIndex;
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
