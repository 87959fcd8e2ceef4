import type { ContraceptiveMethod } from '@shared/contraception';

import { listEntities, type Entity, type RecordSnapshot } from '../sync/records';

export const RENEWAL_NOTICE_DAYS = 7;

export const METHOD_TRAITS: Record<
  ContraceptiveMethod,
  { isHormonal: boolean; followUp: 'daily' | 'renewal' | 'none' }
> = {
  pill: { isHormonal: true, followUp: 'daily' },
  injection: { isHormonal: true, followUp: 'renewal' },
  implant: { isHormonal: true, followUp: 'renewal' },
  copperIud: { isHormonal: false, followUp: 'renewal' },
  hormonalIud: { isHormonal: true, followUp: 'renewal' },
  condom: { isHormonal: false, followUp: 'none' },
};

/** A pregnancy ends a method: one chosen before it does not resume afterwards. */
export function findCurrentContraception(
  records: RecordSnapshot,
): Entity<'contraception'> | undefined {
  const pregnancies = listEntities(records, 'pregnancy');
  return listEntities(records, 'contraception').find(({ startDate }) =>
    pregnancies.every(
      ({ status, endedDate, lmpDate }) => status === 'ended' && (endedDate ?? lmpDate) <= startDate,
    ),
  );
}

export function usesHormonalMethod(records: RecordSnapshot): boolean {
  const contraception = findCurrentContraception(records);
  return contraception !== undefined && METHOD_TRAITS[contraception.method].isHormonal;
}
