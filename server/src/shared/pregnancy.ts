export const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'] as const;
export const PREGNANCY_END_REASONS = ['birth', 'loss', 'other'] as const;

export type BloodGroup = (typeof BLOOD_GROUPS)[number];
export type PregnancyEndReason = (typeof PREGNANCY_END_REASONS)[number];

export const MAX_CHILD_NAME_LENGTH = 40;
export const MAX_VISIT_PLACE_LENGTH = 80;
export const MAX_VISIT_NOTE_LENGTH = 500;

/**
 * Two offline devices can each start a pregnancy. Until she says which is right, the later
 * `lmpDate` counts, then the greater `id`, so every device and the server select the same one.
 */
export function findActivePregnancy<
  Pregnancy extends { id: string; status: string; lmpDate: string },
>(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return pregnancies
    .filter(({ status }) => status === 'active')
    .sort((first, second) => (first.lmpDate + first.id < second.lmpDate + second.id ? -1 : 1))
    .at(-1);
}
