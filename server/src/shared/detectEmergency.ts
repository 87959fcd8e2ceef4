import { EMERGENCY_CATEGORIES, type EmergencyCategory } from './emergency/categories.ts';
import { hasMatch } from './emergency/concept.ts';
import { parseMessage } from './emergency/parseMessage.ts';
import { EMERGENCY_RULES } from './emergency/rules.ts';

function findCategory(text: string): EmergencyCategory | null {
  const message = parseMessage(text);
  return (
    EMERGENCY_CATEGORIES.find((category) => hasMatch(EMERGENCY_RULES[category], message)) ?? null
  );
}

/**
 * Returns the first category that `text`, in French or English, reports, or null. A member who
 * tracks a pregnancy rarely repeats it, so `isPregnant` also reads `text` as if it said so.
 */
export function detectEmergency(
  text: string,
  { isPregnant = false }: { isPregnant?: boolean } = {},
): EmergencyCategory | null {
  return findCategory(text) ?? (isPregnant ? findCategory(`${text}\npregnant`) : null);
}
