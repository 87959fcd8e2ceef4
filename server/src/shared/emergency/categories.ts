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
  // A complaint that no rule recognizes, and that may be serious.
  'possibleDanger',
] as const;

export type EmergencyCategory = (typeof EMERGENCY_CATEGORIES)[number];
