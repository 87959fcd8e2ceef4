import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { SupplementBottle } from '@/components/illustrations/contraception/SupplementBottle';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import {
  createScheduleChange,
  DEFAULT_DAILY_TIME,
  findDailySchedule,
} from '@/lib/contraception/dailySchedule';
import { useAccount } from '@/providers/AccountProvider';

import { DailyReminderRow } from './DailyReminderRow';
import { IntakeCard } from './IntakeCard';

/** Iron and folic acid, on the tracker of an active pregnancy. */
export function SupplementCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { records } = useAccount();
  const startDate = useToday();
  const schedule = findDailySchedule(useRecordSnapshot());
  const start = useAction(async () => {
    await records.applyChanges([
      createScheduleChange({
        purpose: 'supplement',
        startDate,
        time: DEFAULT_DAILY_TIME,
        isReminderEnabled: true,
      }),
    ]);
    router.push('/daily-reminder');
  });

  if (schedule) {
    return (
      <IntakeCard schedule={schedule}>
        <DailyReminderRow schedule={schedule} />
      </IntakeCard>
    );
  }
  return (
    <RowCard>
      <ListRow
        leading={<SupplementBottle size={60} />}
        title={t('contraception.daily.supplement.title')}
        subtitle={t('contraception.daily.offer')}
        onPress={start.run}
      />
    </RowCard>
  );
}
