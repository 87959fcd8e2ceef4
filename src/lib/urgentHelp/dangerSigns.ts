export const DANGER_SIGN_GROUPS = ['pregnancy', 'mother', 'newborn', 'loss'] as const;

export type DangerSignGroup = (typeof DANGER_SIGN_GROUPS)[number];

/** In display order. Sources are in docs/urgent-help.md. */
export const DANGER_SIGNS_BY_GROUP = {
  pregnancy: [
    'bleeding',
    'headache',
    'reducedMovement',
    'convulsions',
    'fever',
    'blurredVision',
    'abdominalPain',
    'vomiting',
    'fainting',
    'swelling',
    'earlyContractions',
    'watersBreaking',
    'breathingDifficulty',
  ],
  mother: [
    'heavyBleeding',
    'convulsions',
    'breathingDifficulty',
    'feverWithWeakness',
    'headacheWithBlurredVision',
    'calfPain',
    'chestPain',
  ],
  newborn: [
    'newbornNotFeeding',
    'newbornConvulsions',
    'newbornFastBreathing',
    'newbornNotMoving',
    'newbornFever',
    'newbornColdBody',
    'newbornJaundice',
    'newbornYellowPalms',
  ],
  loss: ['heavyBleeding', 'fever', 'pelvicPain', 'foulDischarge', 'fainting'],
} as const satisfies Record<DangerSignGroup, readonly string[]>;

export type DangerSign = (typeof DANGER_SIGNS_BY_GROUP)[DangerSignGroup][number];

/** Returns null for a route parameter that names no group. */
export function parseDangerSignGroup(value: unknown): DangerSignGroup | null {
  return DANGER_SIGN_GROUPS.find((group) => group === value) ?? null;
}
