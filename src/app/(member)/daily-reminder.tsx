import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { IntakeCard } from '@/components/contraception/IntakeCard';
import { TimeField } from '@/components/DateField';
import { BackHeader } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { SwitchRow } from '@/components/ListRow';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Screen } from '@/components/Screen';
import { TrackingOffNotice } from '@/components/tracking/TrackingOffNotice';
import { useAction } from '@/hooks/useAction';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { findDailySchedule, type DailySchedule } from '@/lib/contraception/dailySchedule';
import { useAccount } from '@/providers/AccountProvider';

export default function DailyReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const schedule = findDailySchedule(useRecordSnapshot());
  const saving = useAction((changed: DailySchedule) =>
    records.saveRecord('dailySchedule', changed),
  );
  if (!schedule) {
    return <Redirect href="/contraception" />;
  }

  return (
    <Screen header={<BackHeader title={t('contraception.daily.reminder')} />}>
      {schedule.purpose === 'supplement' && <TrackingOffNotice />}
      <IntakeCard schedule={schedule} />
      <RowCard>
        <SwitchRow
          leading={<IconCircle name="bell" accent="warning" />}
          title={t('contraception.daily.enable')}
          value={schedule.isReminderEnabled}
          onChange={(isReminderEnabled) => saving.run({ ...schedule, isReminderEnabled })}
        />
      </RowCard>
      {schedule.isReminderEnabled && (
        <>
          <Card>
            <TimeField
              label={t('contraception.daily.time')}
              hint={t('contraception.daily.timeHint')}
              value={schedule.time}
              onChange={(time) => saving.run({ ...schedule, time })}
            />
          </Card>
          <PermissionNotice />
        </>
      )}
      <AppText variant="secondary" isCentered>
        {t('reminders.neutralHint')}
      </AppText>
    </Screen>
  );
}
