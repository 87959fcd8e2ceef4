import type { ReactElement } from 'react';

import { useRecordSnapshot } from '@/hooks/useRecords';
import { findEnabledSchedule } from '@/lib/contraception/dailySchedule';
import { findCurrentContraception } from '@/lib/contraception/methods';

import { IntakeCard } from './IntakeCard';
import { RenewalNotice } from './RenewalNotice';

/** What her contraception or supplement asks of her today, on Home. */
export function DailyCareCards(): ReactElement {
  const records = useRecordSnapshot();
  const schedule = findEnabledSchedule(records);
  const renewalDate = findCurrentContraception(records)?.renewalDate;
  return (
    <>
      {schedule && <IntakeCard schedule={schedule} />}
      {renewalDate ? <RenewalNotice renewalDate={renewalDate} /> : null}
    </>
  );
}
