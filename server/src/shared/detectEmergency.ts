import { EMERGENCY_CATEGORIES, type EmergencyCategory } from './emergency/categories.ts';
import { hasMatch } from './emergency/concept.ts';
import { parseMessage } from './emergency/parseMessage.ts';
import { EMERGENCY_RULES } from './emergency/rules.ts';

/** Returns the first category that `text`, in French or English, reports, or null. */
export function detectEmergency(text: string): EmergencyCategory | null {
  const message = parseMessage(text);
  return EMERGENCY_CATEGORIES.find((category) => hasMatch(EMERGENCY_RULES[category], message)) ?? null;
}
