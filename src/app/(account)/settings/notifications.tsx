import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { CycleReminderSwitches } from '@/components/cycle/CycleReminderSwitches';
import { BackHeader } from '@/components/Header';
import { Icon, IconCircle } from '@/components/Icon';
import { Bell } from '@/components/illustrations/Bell';
import { NotificationTopicsCard } from '@/components/learn/NotificationTopicsCard';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Screen } from '@/components/Screen';
import { LinkRow } from '@/components/settings/LinkRow';
import { useAction } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSettings, useSettingsUpdate } from '@/hooks/useRecords';
import { useServices } from '@/providers/RuntimeProvider';

function PermissionState(): ReactElement {
  const { t } = useTranslation();
  const opening = useAction(useServices().system.openSettings);
  if (useNotificationPermission().permission !== 'granted') {
    return <PermissionNotice />;
  }
  return (
    <RowCard>
      <ListRow
        leading={<Bell size={48} />}
        title={t('settings.notifications.granted')}
        subtitle={t('reminders.permission.denied')}
        trailing={<Icon name="external-link" size={20} />}
        onPress={opening.run}
      />
    </RowCard>
  );
}

export default function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTrackingEnabled, remindVisits, remindBookings } = useSettings('preferences');
  const updatePreferences = useSettingsUpdate('preferences');

  return (
    <Screen header={<BackHeader title={t('settings.notifications.title')} />}>
      <AppText color="textSecondary">{t('reminders.neutralHint')}</AppText>
      <PermissionState />
      {isTrackingEnabled && <CycleReminderSwitches />}
      <RowCard>
        <SwitchRow
          leading={<IconCircle name="clipboard" accent="pregnancy" />}
          title={t('settings.notifications.visits')}
          subtitle={t('settings.notifications.visitsHint')}
          value={remindVisits}
          onChange={(value) => updatePreferences({ remindVisits: value })}
        />
        <SwitchRow
          leading={<IconCircle name="message-circle" />}
          title={t('settings.notifications.bookings')}
          subtitle={t('settings.notifications.bookingsHint')}
          value={remindBookings}
          onChange={(value) => updatePreferences({ remindBookings: value })}
        />
        <LinkRow
          icon="clock"
          accent="assistant"
          title={t('settings.notifications.contraception')}
          subtitle={t('settings.notifications.contraceptionHint')}
          href="/contraception"
        />
      </RowCard>
      <NotificationTopicsCard />
    </Screen>
  );
}
