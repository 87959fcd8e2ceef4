/** In UTF-16 code units, like `String.length`. */
export const MAX_MESSAGE_LENGTH = 2000;

/** With the `u` flag, the range matches a surrogate only when it is unpaired. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Trims `text` and removes what the server refuses: pasted text can hold NUL or half of an emoji. */
export function normalizeMessageText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}
