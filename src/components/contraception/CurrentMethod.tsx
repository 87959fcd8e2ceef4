import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { StatusView } from '@/components/StatusView';
import { RejectedRecordTag } from '@/components/sync/RejectedRecordTag';
import { useAction } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { useUndoableDeletion } from '@/hooks/useUndoableDeletion';
import { findDailySchedule } from '@/lib/contraception/dailySchedule';
import type { Entity } from '@/lib/sync/records';

import { DailyReminderRow } from './DailyReminderRow';
import { IntakeCard } from './IntakeCard';
import { METHOD_PICTURES } from './methodPictures';
import { RenewalNotice } from './RenewalNotice';

export function CurrentMethod({
  contraception,
}: {
  contraception: Entity<'contraception'>;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatFullDate } = useDateFormatter();
  const today = useToday();
  const schedule = findDailySchedule(useRecordSnapshot());
  const deleteWithUndo = useUndoableDeletion();
  const stop = useAction(() =>
    deleteWithUndo('contraception', contraception, t('contraception.stopped')),
  );
  const { method, renewalDate } = contraception;

  function openForm(): void {
    router.push('/contraception/method');
  }

  return (
    <>
      {renewalDate ? <RenewalNotice renewalDate={renewalDate} /> : null}
      <RejectedRecordTag type="contraception" ids={[contraception.id]} />
      {schedule ? (
        <IntakeCard schedule={schedule}>
          <DailyReminderRow schedule={schedule} />
        </IntakeCard>
      ) : (
        <Card>
          <StatusView
            illustration={METHOD_PICTURES[method]}
            title={t(`contraception.methods.${method}.name`)}
            message={t(`contraception.methods.${method}.advice`)}
          />
        </Card>
      )}
      {method !== 'condom' && <PermissionNotice />}
      <RowCard>
        {renewalDate ? (
          <ListRow
            leading={<IconCircle name="calendar" accent="warning" />}
            title={t('contraception.renewal.dueOn', { date: formatFullDate(renewalDate) })}
            subtitle={renewalDate > today ? t('contraception.renewal.reminderHint') : undefined}
            onPress={openForm}
          />
        ) : null}
        {schedule && (
          <ListRow
            leading={<IconCircle name="help-circle" accent="assistant" />}
            title={t('contraception.missedPill')}
            subtitle={t('contraception.methods.pill.advice')}
            onPress={() => router.navigate('/learn?topic=contraception')}
          />
        )}
        <ListRow
          leading={<IconCircle name="message-circle" />}
          title={t('contraception.book')}
          onPress={() => router.push('/book?topic=contraception')}
        />
        <ListRow
          leading={<IconCircle name="edit-2" />}
          title={t('contraception.change')}
          onPress={openForm}
        />
        <ListRow
          leading={<IconCircle name="x" accent="danger" />}
          title={t('contraception.stop')}
          onPress={stop.run}
        />
      </RowCard>
    </>
  );
}
