import { normalizeText, splitWords } from '../search/normalizeText.ts';
import { listCorrections, splitElisions } from './spelling.ts';

const CLAUSE_SEPARATOR = /[.,;:!?\n]+/;
const FRENCH_NEGATION_ADVERBS =
  /\b(?:(?:presque|quasiment|pratiquement|vraiment|toujours|meme|carrement|absolument|deja|donc) )+(?=(?:pas|plus|rien)\b)/g;
const ENGLISH_NEGATION_ADVERBS = /\b(?:not|no)(?: (?:even|really|longer|actually|at all))+\b/g;
const MIN_STEM_LENGTH = 3;
const MAX_STEM_LENGTH = 20;
const NUMBER_WORDS = new Set(
  splitWords(`deux trois quatre cinq six sept huit neuf dix douze quinze vingt trente quarante
    two three four five seven eight nine ten twelve fifteen twenty thirty forty`),
);

/** Maps each term that a message contains (`sang`, `saign*`, `#`, `.`, `?`) to its word indexes. */
export type WordIndex = ReadonlyMap<string, number[]>;

function listMatchingTerms(word: string): Set<string> {
  const terms = new Set<string>();
  for (const spelling of [word, ...listCorrections(word)]) {
    terms.add(spelling);
    const maxLength = Math.min(spelling.length, MAX_STEM_LENGTH);
    for (let length = MIN_STEM_LENGTH; length <= maxLength; length += 1) {
      terms.add(`${spelling.slice(0, length)}*`);
    }
  }
  if (/^\d+$/.test(word) || NUMBER_WORDS.has(word)) {
    terms.add('#');
  }
  return terms;
}

/** Lets one term match both "ne reagit pas" and "ne reagit presque pas". */
function removeNegationAdverbs(clause: string): string {
  return clause.replace(FRENCH_NEGATION_ADVERBS, '').replace(ENGLISH_NEGATION_ADVERBS, 'not');
}

/** Indexes the words of `text`, with the word `.` before and after each clause. */
export function indexWords(text: string): WordIndex {
  const clauses = text
    .split(CLAUSE_SEPARATOR)
    .map(normalizeText)
    .map(splitElisions)
    .map(removeNegationAdverbs)
    .filter(Boolean);
  const index = new Map<string, number[]>(text.includes('?') ? [['?', [0]]] : []);
  splitWords(`. ${clauses.join(' . ')} .`).forEach((word, wordIndex) => {
    for (const term of listMatchingTerms(word)) {
      const wordIndexes = index.get(term) ?? [];
      wordIndexes.push(wordIndex);
      index.set(term, wordIndexes);
    }
  });
  return index;
}
