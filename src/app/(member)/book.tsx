import { BOOKING_TOPICS } from '@shared/booking';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfessionalSearch } from '@/components/booking/ProfessionalSearch';
import { RequestSent } from '@/components/booking/RequestSent';
import { TopicPicker } from '@/components/booking/TopicPicker';
import { BackHeader } from '@/components/Header';
import { SignInPrompt } from '@/components/onboarding/SignInPrompt';
import { Screen, ScreenFrame } from '@/components/Screen';
import { useProfile } from '@/hooks/useProfile';
import type { Booking } from '@/lib/booking/bookings';
import type { BookingFilter } from '@/lib/booking/slots';
import { useAccount } from '@/providers/AccountProvider';

/** `?topic=` skips the first question. */
export default function BookScreen(): ReactElement {
  const { t } = useTranslation();
  const { isGuest } = useAccount();
  const { country } = useProfile();
  const params = useLocalSearchParams();
  const initialTopic = BOOKING_TOPICS.find((topic) => topic === params.topic);
  const [filter, setFilter] = useState<BookingFilter | undefined>(
    initialTopic && { topic: initialTopic, country },
  );
  const [requestedBooking, setRequestedBooking] = useState<Booking | null>(null);
  const header = <BackHeader title={t('booking.book')} />;

  if (isGuest) {
    return (
      <Screen header={header}>
        <SignInPrompt message={t('booking.signInMessage')} />
      </Screen>
    );
  }
  if (requestedBooking) {
    return <RequestSent booking={requestedBooking} />;
  }
  if (!filter) {
    return (
      <Screen header={header}>
        <TopicPicker onSelect={(topic) => setFilter({ topic, country })} />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <ProfessionalSearch
        filter={filter}
        onFilterChange={setFilter}
        onRequested={setRequestedBooking}
      />
    </ScreenFrame>
  );
}
