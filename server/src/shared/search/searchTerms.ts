import { normalizeText, splitPhrases, splitWords } from './normalizeText.ts';
import { STOP_WORDS } from './stopWords.ts';
import { SYNONYMS } from './synonyms.ts';

const PLURAL_ENDING = /^(.{2,}[^s])[sx]$/;
const INFLECTED_ENDING = /^(.{4,}?)(?:ement|ation|ing|ant|ee|er|ez|ed|ie|ir|e|y)$/;

/** One light stemmer for both languages, since members mix them. */
function stemWord(word: string): string {
  return word.replace(PLURAL_ENDING, '$1').replace(INFLECTED_ENDING, '$1');
}

function stemPhrase(phrase: string): string[] {
  return splitWords(phrase).map(stemWord);
}

const TERMS_BY_PHRASE = new Map(
  Object.entries(SYNONYMS).flatMap(([terms, phrases]) =>
    splitPhrases(phrases).map((phrase) => [stemPhrase(phrase).join(' '), stemPhrase(terms)]),
  ),
);

const MAX_PHRASE_WORD_COUNT = Math.max(
  ...[...TERMS_BY_PHRASE.keys()].map((phrase) => splitWords(phrase).length),
);

function findLongestSynonym(stems: string[]): { terms: string[]; wordCount: number } | null {
  for (let wordCount = stems.length; wordCount > 0; wordCount -= 1) {
    const terms = TERMS_BY_PHRASE.get(stems.slice(0, wordCount).join(' '));
    if (terms) {
      return { terms, wordCount };
    }
  }
  return null;
}

interface TextSegment {
  /** Stems of the words as written, without stop words. */
  writtenTerms: string[];
  synonymTerms: string[] | null;
}

function segmentText(text: string): TextSegment[] {
  const words = splitWords(normalizeText(text));
  const stems = words.map(stemWord);
  const segments: TextSegment[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const synonym = findLongestSynonym(stems.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT));
    const endIndex = startIndex + (synonym?.wordCount ?? 1);
    const contentWords = words.slice(startIndex, endIndex).filter((word) => !STOP_WORDS.has(word));
    segments.push({
      writtenTerms: contentWords.map(stemWord),
      synonymTerms: synonym?.terms ?? null,
    });
    startIndex = endIndex;
  }
  return segments;
}

/** Keeps the written words beside their synonyms, so that a half-typed word matches by prefix. */
export function listIndexTerms(text: string): string[] {
  return segmentText(text).flatMap(({ writtenTerms, synonymTerms }) => [
    ...new Set([...writtenTerms, ...(synonymTerms ?? [])]),
  ]);
}

export function listQueryTerms(text: string): string[] {
  const terms = segmentText(text).flatMap(
    (segment) => segment.synonymTerms ?? segment.writtenTerms,
  );
  return [...new Set(terms)];
}
