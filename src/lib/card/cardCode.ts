import { CARD_CODE_ALPHABET, CARD_CODE_LENGTH, normalizeCardCode } from '@shared/cardCode';

import type { CryptoService } from '@/services/StorageServices';

/** Bytes at or above this value are discarded, so that all characters are equally likely. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % CARD_CODE_ALPHABET.length);

export function generateCardCode(crypto: Pick<CryptoService, 'generateBytes'>): string {
  let code = '';
  while (code.length < CARD_CODE_LENGTH) {
    code += Array.from(crypto.generateBytes(CARD_CODE_LENGTH - code.length))
      .filter((byte) => byte < UNBIASED_BYTE_LIMIT)
      .map((byte) => CARD_CODE_ALPHABET.charAt(byte % CARD_CODE_ALPHABET.length))
      .join('');
  }
  return code;
}

/** Splits `code` into groups of four. */
export function formatCardCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$& ');
}

export type CardCodeError =
  | { reason: 'empty' }
  | { reason: 'invalidCharacter'; character: string }
  | { reason: 'wrongLength'; length: number };

export function findCardCodeError(input: string): CardCodeError | undefined {
  const characters = [...normalizeCardCode(input)];
  if (characters.length === 0) {
    return { reason: 'empty' };
  }
  const character = characters.find((candidate) => !CARD_CODE_ALPHABET.includes(candidate));
  if (character) {
    return { reason: 'invalidCharacter', character };
  }
  if (characters.length !== CARD_CODE_LENGTH) {
    return { reason: 'wrongLength', length: characters.length };
  }
  return undefined;
}
