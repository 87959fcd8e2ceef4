import { SMS_SPELLINGS } from './smsSpellings.ts';

/** Splits a list written as text, with white space between its words. */
export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Splits a list written as text, with commas between its phrases. */
export function splitPhrases(text: string): string[] {
  return text
    .split(',')
    .map((phrase) => splitWords(phrase).join(' '))
    .filter(Boolean);
}

const STANDARD_SPELLINGS = new Map(
  Object.entries(SMS_SPELLINGS).flatMap(([standard, abbreviations]) =>
    splitWords(abbreviations).map((abbreviation) => [abbreviation, standard]),
  ),
);

/**
 * Returns lower-case, unaccented words separated by one space, with SMS spelling and English
 * contractions written out: "G bcp mal, I can't" gives "j ai beaucoup mal i can not".
 */
export function normalizeText(text: string): string {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/[’‘`]/g, "'")
    .replace(/n't\b/g, 'nt')
    .replace(/\bi'(m|ve)\b/g, 'i$1')
    .replace(/([a-z]{2})'s\b/g, '$1')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/[^a-z0-9]+/g, ' ')
    // Keeps the "c" of "c'est" from being read as its own SMS abbreviation.
    .replace(/\bc est\b/g, 'cest');
  return splitWords(plainText)
    .map((word) => STANDARD_SPELLINGS.get(word) ?? word)
    .join(' ');
}
