import { splitPhrases, splitWords } from '../search/normalizeText.ts';
import type { WordIndex } from './wordIndex.ts';

const GAP_MARKER = '..';
const GAP_WORD_COUNT = 3;
const NEAR_WORD_COUNT = 5;

export interface Message {
  index: WordIndex;
  /** Words that no concept may match, such as "blood" in "blood test". */
  ignoredWordIndexes: ReadonlySet<number>;
  /** Known from her records, not from the text. */
  isPregnant?: boolean;
}

/** Indexes of the first and last word of a match. */
export interface Span {
  start: number;
  end: number;
}

/** Returns each place where a message expresses one idea. */
export type Concept = (message: Message) => Span[];

/** Many rules share a concept, which then runs once for a message. */
function cacheMatches(concept: Concept): Concept {
  const spansByMessage = new WeakMap<Message, Span[]>();
  return (message) => {
    const spans = spansByMessage.get(message) ?? concept(message);
    spansByMessage.set(message, spans);
    return spans;
  };
}

function matchWord(alternatives: string[]): Concept {
  return ({ index, ignoredWordIndexes }) =>
    alternatives
      .flatMap((term) => index.get(term) ?? [])
      .filter((wordIndex) => !ignoredWordIndexes.has(wordIndex))
      .map((wordIndex) => ({ start: wordIndex, end: wordIndex }));
}

/** Matches `first`, then `second` after at most `maxGap` other words. */
export function matchSequence(first: Concept, second: Concept, maxGap = GAP_WORD_COUNT): Concept {
  return (message) => {
    const firstSpans = first(message);
    if (firstSpans.length === 0) {
      return [];
    }
    const startsByEnd = new Map(firstSpans.map(({ start, end }) => [end, start]));
    return second(message).flatMap((secondSpan) => {
      for (let gap = 0; gap <= maxGap; gap += 1) {
        const start = startsByEnd.get(secondSpan.start - 1 - gap);
        if (start !== undefined) {
          return { start, end: secondSpan.end };
        }
      }
      return [];
    });
  };
}

export function matchAny(...concepts: Concept[]): Concept {
  return (message) => concepts.flatMap((concept) => concept(message));
}

/** Matches two concepts in either order, with at most `maxGap` other words between them. */
export function matchNear(first: Concept, second: Concept, maxGap = NEAR_WORD_COUNT): Concept {
  return matchAny(matchSequence(first, second, maxGap), matchSequence(second, first, maxGap));
}

export function hasMatch(concept: Concept, message: Message): boolean {
  return concept(message).length > 0;
}

/** Matches `concept` when each of `conditions` is somewhere in the message too. */
export function matchAll(concept: Concept, ...conditions: Concept[]): Concept {
  return (message) =>
    conditions.every((condition) => hasMatch(condition, message)) ? concept(message) : [];
}

/** Matches `concept` when `exception` is nowhere in the message. */
export function matchUnless(concept: Concept, exception: Concept): Concept {
  return (message) => {
    const spans = concept(message);
    return spans.length > 0 && hasMatch(exception, message) ? [] : spans;
  };
}

/** Matches `concept` where it is not part of a match of `exception`. */
export function matchOutside(concept: Concept, exception: Concept): Concept {
  return (message) => {
    const exceptionSpans = exception(message);
    return concept(message).filter(
      (span) => !exceptionSpans.some(({ start, end }) => start <= span.start && span.end <= end),
    );
  };
}

/** Matches a whole message of at least `minWordCount` words. */
export function matchLength(minWordCount: number): Concept {
  return ({ index }) => {
    const clauseEdges = index.get('.') ?? [];
    const end = clauseEdges.at(-1) ?? 0;
    return end + 1 - clauseEdges.length >= minWordCount ? [{ start: 0, end }] : [];
  };
}

/** Matches ignored words too: a general question still tells who is asking. */
export function matchContext(concept: Concept): Concept {
  return cacheMatches((message) => concept({ ...message, ignoredWordIndexes: new Set() }));
}

function matchPhrase(phrase: string): Concept {
  return phrase
    .split(GAP_MARKER)
    .map((adjacentWords) =>
      splitWords(adjacentWords)
        .map((word) => matchWord(word.split('|')))
        .reduce((first, second) => matchSequence(first, second, 0)),
    )
    .reduce((first, second) => matchSequence(first, second));
}

/**
 * Matches any of the comma-separated phrases in `phraseList`, written as `normalizeText` writes them.
 * `a|b` is either word, `saign*` any ending, `..` up to three other words, `#` a number, `.` the
 * edge of a clause and `?` a question mark anywhere.
 */
export function matchTerms(phraseList: string): Concept {
  // Parsed on first use, to keep the term lists out of the app's start-up time.
  let concept: Concept | undefined;
  return cacheMatches((message) => {
    concept ??= matchAny(...splitPhrases(phraseList).map(matchPhrase));
    return concept(message);
  });
}
