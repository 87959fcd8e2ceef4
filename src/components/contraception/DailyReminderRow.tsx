import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { DailySchedule } from '@/lib/contraception/dailySchedule';
import { getLocalInstant } from '@/lib/dates';

export function DailyReminderRow({
  schedule: { isReminderEnabled, startDate, time },
}: {
  schedule: DailySchedule;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const timeText = useDateFormatter().formatTime(getLocalInstant(startDate, time));
  return (
    <ListRow
      leading={<IconCircle name={isReminderEnabled ? 'bell' : 'bell-off'} accent="warning" />}
      title={t('contraception.daily.reminder')}
      subtitle={
        isReminderEnabled
          ? t('reminders.everyDay', { time: timeText })
          : t('contraception.daily.off')
      }
      onPress={() => router.push('/daily-reminder')}
    />
  );
}
