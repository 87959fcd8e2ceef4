import { EMERGENCY_CATEGORIES, type EmergencyCategory } from './emergency/categories.ts';
import { hasMatch } from './emergency/concept.ts';
import { parseMessage } from './emergency/parseMessage.ts';
import { EMERGENCY_RULES } from './emergency/rules.ts';

const SENTENCE_PATTERN = /[^.!?\n]+[.!?\n]*/g;
/** A shorter sentence is too ambiguous to score alone. */
const MIN_SENTENCE_LENGTH = 20;

/** Scores each sentence alone, since an ordinary sentence lowers the score of the whole `text`. */
function hasAlarmingSentence(text: string, isPregnant?: boolean): boolean {
  return (text.match(SENTENCE_PATTERN) ?? [])
    .filter((sentence) => sentence !== text && sentence.length >= MIN_SENTENCE_LENGTH)
    .some((sentence) =>
      hasMatch(EMERGENCY_RULES.possibleDanger, { ...parseMessage(sentence), isPregnant }),
    );
}

/**
 * Returns the first category that `text`, in French or English, reports, or null. Pass `isPregnant`
 * for a member who tracks a pregnancy, since she rarely repeats it.
 */
export function detectEmergency(
  text: string,
  { isPregnant }: { isPregnant?: boolean } = {},
): EmergencyCategory | null {
  const message = { ...parseMessage(text), isPregnant };
  return (
    EMERGENCY_CATEGORIES.find((category) => hasMatch(EMERGENCY_RULES[category], message)) ??
    (hasAlarmingSentence(text, isPregnant) ? 'possibleDanger' : null)
  );
}
