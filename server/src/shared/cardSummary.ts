import { findActivePregnancy, type BloodGroup } from './pregnancy.ts';

export const CARD_SHARE_DURATION_MINUTES = 30;

/** All that the card shows besides its code, on her screen and in a professional's lookup. */
export interface CardSummary {
  /** Self-reported. */
  bloodGroup: BloodGroup | null;
  dueDate: string | null;
  lastVisitAt: string | null;
}

interface Pregnancy {
  id: string;
  status: string;
  lmpDate: string;
  dueDate: string;
  bloodGroup: BloodGroup | null;
  mergedIntoId?: string;
}

interface Visit {
  kind: string;
  dateTime: string;
  done: boolean;
}

function findLatestPregnancy(pregnancies: readonly Pregnancy[]): Pregnancy | undefined {
  return pregnancies
    .filter(({ mergedIntoId }) => !mergedIntoId)
    .sort(
      (first, second) =>
        first.lmpDate.localeCompare(second.lmpDate) || first.id.localeCompare(second.id),
    )
    .at(-1);
}

/** A child's vaccination is not a visit of her own. */
function findLastVisitTime(visits: readonly Visit[]): string | undefined {
  return visits
    .filter(({ kind, done }) => done && kind !== 'vaccination')
    .map(({ dateTime }) => new Date(dateTime).toISOString())
    .sort()
    .at(-1);
}

/** Without `healthProfile`, the blood group is that of the active pregnancy, or else the latest one. */
export function buildCardSummary(
  pregnancies: readonly Pregnancy[],
  visits: readonly Visit[],
  healthProfile?: Pick<CardSummary, 'bloodGroup'>,
): CardSummary {
  const activePregnancy = findActivePregnancy(pregnancies);
  return {
    bloodGroup:
      (healthProfile ?? activePregnancy ?? findLatestPregnancy(pregnancies))?.bloodGroup ?? null,
    dueDate: activePregnancy?.dueDate ?? null,
    lastVisitAt: findLastVisitTime(visits) ?? null,
  };
}
