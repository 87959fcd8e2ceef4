import { hasMatch, type Message, type Span } from './concept.ts';
import {
  COURTESY_PHRASE,
  GENERAL_QUESTION,
  HARMLESS_PHRASE,
  ONGOING_EVENT,
  QUESTION_END,
} from './terms/harmless.ts';
import { indexWords } from './wordIndex.ts';

/** Returns the words that only name a subject, as "heavy bleeding" in "what causes heavy bleeding?". */
function listQuestionSubjects(message: Message): Span[] {
  if (hasMatch(ONGOING_EVENT, message)) {
    return [];
  }
  const endIndexes = QUESTION_END(message).map((span) => span.start);
  return GENERAL_QUESTION(message).map(({ start, end }) => ({
    start,
    end: Math.min(...endIndexes.filter((wordIndex) => wordIndex > end)) - 1,
  }));
}

/** Indexes `text` and marks the words that report nothing. */
export function parseMessage(text: string): Message {
  const index = indexWords(text);
  const wholeMessage = { index, ignoredWordIndexes: new Set<number>() };
  const ignoredSpans = [
    ...COURTESY_PHRASE(wholeMessage),
    ...HARMLESS_PHRASE(wholeMessage),
    ...listQuestionSubjects(wholeMessage),
  ];
  const ignoredWordIndexes = ignoredSpans.flatMap(({ start, end }) =>
    Array.from({ length: end - start + 1 }, (_, offset) => start + offset),
  );
  return { index, ignoredWordIndexes: new Set(ignoredWordIndexes) };
}
