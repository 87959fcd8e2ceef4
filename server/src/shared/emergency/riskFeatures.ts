import {
  matchAll,
  matchAny,
  matchContext,
  matchLength,
  type Concept,
  type Message,
} from './concept.ts';
import { CLOTHING, FLOWING } from './terms/bleeding.ts';
import { HOT, SHAKING, SWELLING, WEAKNESS } from './terms/generalSigns.ts';
import { GENERAL_QUESTION, HARMLESS_PHRASE } from './terms/harmless.ts';
import { INFECTION, VOMITING } from './terms/maternalSigns.ts';
import * as ordinaryVocabulary from './terms/ordinaryVocabulary.ts';
import { PAIN } from './terms/pain.ts';
import { MEDICINE, TOXIC_SUBSTANCE } from './terms/poisoning.ts';
import { EXTREME, FAILING, MILD, PERSISTENT } from './terms/qualifiers.ts';
import * as riskVocabulary from './terms/riskVocabulary.ts';
import { INFORMATION_REQUEST, REQUEST_FOR_ADVICE, ROUTINE_SUBJECT } from './terms/routine.ts';
import { ABUSER, COERCION, SEXUAL_ACT } from './terms/sexualViolence.ts';
import { EXPECTED_BLEEDING, MOTHER_OR_BABY, TRACKED_PREGNANCY } from './terms/situations.ts';

const MAX_MATCH_COUNT = 2;
const MIN_DESCRIPTION_WORD_COUNT = 7;
/** A short word, the first five letters of a longer one, a number or a question mark. */
const WORD_FEATURE = /^(?:[a-z]{1,4}|[a-z]{5}\*|#|\?)$/;

const RISK_CONCEPTS_BY_NAME: Record<string, Concept> = {
  ...riskVocabulary,
  COERCION,
  EXTREME,
  FAILING,
  FLOWING,
  MEDICINE,
  PAIN,
  PERSISTENT,
  SEXUAL_ACT,
  SYMPTOM: matchAny(HOT, INFECTION, SHAKING, SWELLING, VOMITING, WEAKNESS),
  TOXIC_SUBSTANCE,
};

const CONCEPTS_BY_NAME: Record<string, Concept> = {
  ...RISK_CONCEPTS_BY_NAME,
  ...ordinaryVocabulary,
  ABUSER,
  CLOTHING,
  EXPECTED_BLEEDING,
  GENERAL_QUESTION: matchContext(GENERAL_QUESTION),
  HARMLESS_PHRASE: matchContext(HARMLESS_PHRASE),
  INFORMATION_REQUEST,
  MILD,
  // A tracked pregnancy would otherwise raise the score of everything that she writes.
  MOTHER_OR_BABY: matchAny(
    MOTHER_OR_BABY,
    matchAll(
      TRACKED_PREGNANCY,
      matchAny(riskVocabulary.VITAL_BODY_PART, riskVocabulary.BODY_PART, FLOWING),
    ),
  ),
  REQUEST_FOR_ADVICE,
  ROUTINE_SUBJECT,
};

/** Matches a message that describes something, unlike "miscarriage" or "I am three months pregnant". */
export const DESCRIPTION = matchAny(
  matchLength(MIN_DESCRIPTION_WORD_COUNT),
  ...Object.values(RISK_CONCEPTS_BY_NAME),
);

function listWordFeatures({ index, ignoredWordIndexes }: Message): string[] {
  return [...index]
    .filter(([term]) => WORD_FEATURE.test(term))
    .filter(([, wordIndexes]) =>
      wordIndexes.some((wordIndex) => !ignoredWordIndexes.has(wordIndex)),
    )
    .map(([term]) => term);
}

function listConceptFeatures(message: Message): string[] {
  return Object.entries(CONCEPTS_BY_NAME).flatMap(([name, concept]) => {
    const matchCount = new Set(concept(message).map((span) => span.end)).size;
    const length = Math.min(matchCount, MAX_MATCH_COUNT);
    return Array.from({ length }, (_, matchIndex) => `${name}:${matchIndex + 1}`);
  });
}

/** Returns the binary features of `message`. `PAIN:2` means at least two matches of `PAIN`. */
export function listRiskFeatures(message: Message): string[] {
  return ['BIAS', ...listConceptFeatures(message), ...listWordFeatures(message)];
}
