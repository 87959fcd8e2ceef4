export const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'] as const;
export const PREGNANCY_END_REASONS = ['birth', 'loss', 'other'] as const;

export type BloodGroup = (typeof BLOOD_GROUPS)[number];
export type PregnancyEndReason = (typeof PREGNANCY_END_REASONS)[number];

export const MAX_VISIT_PLACE_LENGTH = 80;
export const MAX_VISIT_NOTE_LENGTH = 500;
