import { z } from 'zod';

import { instantSchema } from '../../../http/schemas.ts';
import { CARD_CODE_PATTERN } from '../../../shared/cardCode.ts';
import { BLOOD_GROUPS } from '../../../shared/pregnancy.ts';

export const cardCodeSchema = z.string().regex(CARD_CODE_PATTERN);

const healthCardSchema = z.object({
  cardCode: cardCodeSchema,
  nfcWrittenAt: instantSchema.nullable(),
  /** When she replaced the previous code with `cardCode`. Absent on a device's first code. */
  replacedAt: instantSchema.optional(),
});

export const CARD_DATA_SCHEMAS = {
  healthCard: healthCardSchema,
  /** Separate from `healthCard`, whose conflicts are decided by the code instead of `updatedAt`. */
  healthProfile: z.object({ bloodGroup: z.enum(BLOOD_GROUPS).nullable() }),
};

type HealthCard = z.infer<typeof healthCardSchema>;

interface RecordVersion {
  type: string;
  data: unknown;
}

/** Returns undefined for another record type, a tombstone or invalid data. */
export function parseHealthCard({ type, data }: RecordVersion): HealthCard | undefined {
  return type === 'healthCard' ? healthCardSchema.safeParse(data).data : undefined;
}

function getReplacementTimeMs({ replacedAt }: HealthCard): number {
  return replacedAt ? Date.parse(replacedAt) : 0;
}

/**
 * Returns whether `candidate` replaces `stored` when they are cards with different codes, and
 * undefined otherwise. `updatedAt` cannot decide this: a device that has not synced would overwrite
 * the code on her tag, or restore a code that she replaced. The later replacement wins, then a code
 * that is on a tag, then the stored code.
 */
export function resolveCardConflict(
  candidate: RecordVersion,
  stored: RecordVersion,
): boolean | undefined {
  const candidateCard = parseHealthCard(candidate);
  const storedCard = parseHealthCard(stored);
  if (!candidateCard || !storedCard || candidateCard.cardCode === storedCard.cardCode) {
    return undefined;
  }
  const differenceMs = getReplacementTimeMs(candidateCard) - getReplacementTimeMs(storedCard);
  if (differenceMs !== 0) {
    return differenceMs > 0;
  }
  return candidateCard.nfcWrittenAt !== null && storedCard.nfcWrittenAt === null;
}
