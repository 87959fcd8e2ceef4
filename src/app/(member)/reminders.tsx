import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { Bell } from '@/components/illustrations/Bell';
import { AnnouncementList } from '@/components/learn/AnnouncementList';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useAnnouncements } from '@/hooks/learn/useAnnouncements';
import { useReminders } from '@/hooks/reminders/useReminders';
import { useGoBack } from '@/hooks/useGoBack';
import type { Reminder } from '@/lib/reminders/reminder';

function ReminderSection({
  title,
  reminders,
}: {
  title: string;
  reminders: Reminder[];
}): ReactElement | null {
  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <RowCard>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.key} reminder={reminder} />
        ))}
      </RowCard>
    </>
  );
}

export default function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { all, due, upcoming } = useReminders();
  const announcements = useAnnouncements();
  return (
    <Screen header={<BackHeader title={t('reminders.title')} />}>
      <PermissionNotice />
      <AnnouncementList />
      {all.length === 0 && announcements.length === 0 && (
        <Card>
          <StatusView
            illustration={Bell}
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
            action={{ label: t('common.understood'), variant: 'tonal', onPress: goBack }}
          />
        </Card>
      )}
      <ReminderSection title={t('reminders.due')} reminders={due} />
      <ReminderSection title={t('reminders.upcoming')} reminders={upcoming} />
      <AppText variant="secondary" isCentered>
        {t('reminders.neutralHint')}
      </AppText>
    </Screen>
  );
}
