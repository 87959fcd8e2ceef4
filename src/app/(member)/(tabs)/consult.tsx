import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentCard } from '@/components/booking/AppointmentCard';
import { BookingCardList } from '@/components/booking/BookingCardList';
import { BookingNotices } from '@/components/booking/BookingNotices';
import { AssistantEntry, BookEntry } from '@/components/booking/ConsultEntries';
import { CheckedCalendar } from '@/components/illustrations/booking/CheckedCalendar';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { SignInPrompt } from '@/components/onboarding/SignInPrompt';
import { Screen, ScreenFrame } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatusView } from '@/components/StatusView';
import { useBookingPolling } from '@/hooks/booking/useBookingPolling';
import { useOpenBookings } from '@/hooks/booking/useOpenBookings';
import { usePastBookings } from '@/hooks/booking/usePastBookings';
import { useServerNow } from '@/hooks/useNow';
import { listUpcomingBookings } from '@/lib/booking/bookings';
import { useAccount } from '@/providers/AccountProvider';

const SECTIONS = ['upcoming', 'past'] as const;

function Appointments(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isPastShown = useLocalSearchParams().list === 'past';
  const section = isPastShown ? 'past' : 'upcoming';
  const upcomingBookings = listUpcomingBookings(useOpenBookings(), useServerNow());
  const past = usePastBookings();
  useBookingPolling(upcomingBookings.some(({ state }) => state === 'requested'));

  return (
    <BookingCardList
      bookings={isPastShown ? past.bookings : upcomingBookings}
      loadOlder={isPastShown ? past.loadOlder : undefined}
      card={AppointmentCard}
      header={
        <>
          <BookingNotices />
          <BookEntry />
          <AssistantEntry />
          <SegmentedControl
            choices={SECTIONS.map((value) => ({ value, label: t(`booking.consult.${value}`) }))}
            value={section}
            onChange={(list) => router.setParams({ list })}
          />
        </>
      }
      emptyView={
        <StatusView
          illustration={CheckedCalendar}
          title={t(`booking.consult.empty.${section}.title`)}
          message={t(`booking.consult.empty.${section}.message`)}
        />
      }
    />
  );
}

export default function ConsultScreen(): ReactElement {
  const { t } = useTranslation();
  const header = <MemberTabHeader title={t('common.tabs.consult')} />;
  if (useAccount().isGuest) {
    return (
      <Screen header={header}>
        <SignInPrompt message={t('booking.signInMessage')} />
        <AssistantEntry />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <Appointments />
    </ScreenFrame>
  );
}
