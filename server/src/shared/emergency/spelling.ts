import { splitWords } from '../search/normalizeText.ts';
import {
  CORRECTABLE_WORDS,
  LOOK_ALIKE_WORDS,
  STEMS_AFTER_APOSTROPHE,
  TRUNCATABLE_WORDS,
} from './terms/spellings.ts';

/** Shorter keys are one edit away from too many real words, so they must match exactly. */
const MIN_FUZZY_KEY_LENGTH = 6;
const MAX_WORD_LENGTH = 20;

const PHONETIC_REPLACEMENTS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/y/g, 'i'],
  [/c(?=[ei])|t(?=ion)|z/g, 's'],
  [/qu|c(?!h)/g, 'k'],
  [/e?au/g, 'o'],
  [/ai|ei|ea/g, 'e'],
  [/[ae][nm](?=[^aeiounm])/g, 'an'],
  [/(.)\1/g, '$1'],
  [/^h|s$/g, ''],
];

function getPhoneticKey(word: string): string {
  return PHONETIC_REPLACEMENTS.reduce((key, [pattern, sound]) => key.replace(pattern, sound), word);
}

/** Two words that sound alike, or differ by one edit after the first letter, share a lookup key. */
function listLookupKeys(word: string): string[] {
  const key = getPhoneticKey(word);
  if (key.length < MIN_FUZZY_KEY_LENGTH) {
    return [key];
  }
  return Array.from(key, (_, index) => key.slice(0, index + 1) + key.slice(index + 2));
}

const KEY_WORDS = splitWords(CORRECTABLE_WORDS);
const WORDS_BY_LOOKUP_KEY = new Map(
  KEY_WORDS.flatMap((word) => listLookupKeys(word).map((key) => [key, word])),
);
const VALID_WORDS = new Set(splitWords(`${CORRECTABLE_WORDS} ${LOOK_ALIKE_WORDS}`));
const WORDS_BY_TRUNCATION = new Map(
  splitWords(TRUNCATABLE_WORDS).map((word) => [word.slice(0, -1), word]),
);
const DROPPED_APOSTROPHE = new RegExp(
  `\\b(qu|[djlmns])(?=${splitWords(STEMS_AFTER_APOSTROPHE).join('|')})`,
  'g',
);

/** Splits the words of a normalized `clause` that lost an apostrophe: "dagression" gives "d agression". */
export function splitElisions(clause: string): string {
  return clause.replace(DROPPED_APOSTROPHE, '$1 ');
}

/** Returns the key words of which `word` may be a misspelling. */
export function listCorrections(word: string): string[] {
  if (word.length > MAX_WORD_LENGTH || VALID_WORDS.has(word)) {
    return [];
  }
  const fullWord = WORDS_BY_TRUNCATION.get(word);
  if (fullWord !== undefined) {
    return [fullWord];
  }
  // SMS spelling drops the silent final "e".
  if (KEY_WORDS.includes(`${word}e`)) {
    return [`${word}e`];
  }
  return listLookupKeys(word).flatMap((key) => WORDS_BY_LOOKUP_KEY.get(key) ?? []);
}
