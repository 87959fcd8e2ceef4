import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingAlerts } from '@/components/booking/BookingAlerts';
import { NextBookingCard } from '@/components/booking/NextBookingCard';
import { DailyCareCards } from '@/components/contraception/DailyCareCards';
import { ShortcutCards, ShortcutTiles } from '@/components/home/Shortcuts';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { DueReminders, NextReminderCard } from '@/components/reminders/HomeReminders';
import { Screen } from '@/components/Screen';
import { DeviceNotices } from '@/components/sync/DeviceNotices';
import { TrackingCards } from '@/components/tracking/TrackingCards';
import { DangerAlertBanner } from '@/components/urgentHelp/DangerAlertBanner';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useSettings } from '@/hooks/useRecords';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { isTrackingEnabled } = useSettings('preferences');
  const todayText = capitalizeFirstLetter(useDateFormatter().formatWeekdayDate(useToday()));

  return (
    <Screen
      header={
        <MemberTabHeader
          overline={todayText}
          title={t('home.greeting', { name: displayName }).trim()}
        />
      }
    >
      <DangerAlertBanner />
      <DeviceNotices />
      <BookingAlerts />
      <DueReminders />
      {isTrackingEnabled ? <TrackingCards /> : <ShortcutCards />}
      <DailyCareCards />
      {isTrackingEnabled && <ShortcutTiles />}
      <NextBookingCard />
      <NextReminderCard />
    </Screen>
  );
}
