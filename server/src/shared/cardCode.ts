export const CARD_CODE_LENGTH = 12;

/** Digits and capital letters without the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const CARD_CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';

export const CARD_CODE_PATTERN = new RegExp(`^[${CARD_CODE_ALPHABET}]{${CARD_CODE_LENGTH}}$`);

/** Removes the separators that people type, and converts to upper case. */
export function normalizeCardCode(input: string): string {
  return input.replace(/[\s.,_/\-–—]/g, '').toUpperCase();
}

/** Returns the code in `input`, ignoring letter case and separators, or null if it is not a code. */
export function parseCardCode(input: string): string | null {
  const code = normalizeCardCode(input);
  return CARD_CODE_PATTERN.test(code) ? code : null;
}
