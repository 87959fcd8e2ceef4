import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { PillPack } from '@/components/illustrations/contraception/PillPack';
import { SupplementBottle } from '@/components/illustrations/contraception/SupplementBottle';
import { CheckboxRow } from '@/components/ListRow';
import { useShowError } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import {
  createIntakeChange,
  isTakenOn,
  type DailySchedule,
} from '@/lib/contraception/dailySchedule';
import type { CalendarDate } from '@/lib/dates';
import { useAccount } from '@/providers/AccountProvider';

import { IntakeWeek } from './IntakeWeek';

interface IntakeCardProps {
  schedule: DailySchedule;
  /** More rows, under the week. */
  children?: ReactNode;
}

/** One tap for "taken today", and the week at a glance. */
export function IntakeCard({
  schedule: { purpose, startDate },
  children,
}: IntakeCardProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const snapshot = useRecordSnapshot();
  const today = useToday();
  const showError = useShowError();
  const Picture = purpose === 'pill' ? PillPack : SupplementBottle;
  const isTakenToday = isTakenOn(snapshot, purpose, today);

  function markDay(date: CalendarDate, isTaken: boolean): void {
    records.applyChanges([createIntakeChange(purpose, date, isTaken)]).catch(showError);
  }

  return (
    <RowCard>
      <CheckboxRow
        leading={<Picture size={56} />}
        title={t(`contraception.daily.${purpose}.title`)}
        subtitle={t(`contraception.daily.${purpose}.${isTakenToday ? 'taken' : 'question'}`)}
        value={isTakenToday}
        onChange={(isTaken) => markDay(today, isTaken)}
      />
      <IntakeWeek
        today={today}
        startDate={startDate}
        isTaken={(date) => isTakenOn(snapshot, purpose, date)}
        onChange={markDay}
      />
      {children}
    </RowCard>
  );
}
