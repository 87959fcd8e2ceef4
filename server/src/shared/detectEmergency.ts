import { EMERGENCY_CATEGORIES, type EmergencyCategory } from './emergency/categories.ts';
import { hasMatch } from './emergency/concept.ts';
import { parseMessage } from './emergency/parseMessage.ts';
import { EMERGENCY_RULES } from './emergency/rules.ts';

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
    EMERGENCY_CATEGORIES.find((category) => hasMatch(EMERGENCY_RULES[category], message)) ?? null
  );
}
