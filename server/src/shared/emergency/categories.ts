export const EMERGENCY_CATEGORIES = [
  'suicide',
  'poisoning',
  'sexualViolence',
  'physicalViolence',
  'abortion',
  'newborn',
  'postpartum',
  'pregnancy',
  // A danger sign in a message that does not say who has it.
  'dangerSign',
  // A message that names no known sign, but is worded like an emergency of any category.
  'possibleDanger',
] as const;

export type EmergencyCategory = (typeof EMERGENCY_CATEGORIES)[number];
