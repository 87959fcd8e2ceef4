import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { CheckedCalendar } from '@/components/illustrations/booking/CheckedCalendar';
import { ListRow } from '@/components/ListRow';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import type { Booking } from '@/lib/booking/bookings';
import { describeFormat } from '@/lib/booking/describeBooking';

import { BookingStateTag } from './BookingStateTag';
import { ProfessionalAvatar } from './ProfessionalAvatar';

export function RequestSent({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { startText, explanation } = useBookingTexts(booking);
  return (
    <Screen
      isCentered
      footer={
        <Button
          label={t('booking.sent.action')}
          onPress={() => router.dismissTo('/consult?list=upcoming')}
        />
      }
    >
      <StatusView
        illustration={CheckedCalendar}
        title={t('booking.sent.title')}
        message={explanation}
      />
      <RowCard>
        <ListRow
          leading={<ProfessionalAvatar specialty={booking.professional?.specialty} size={60} />}
          title={startText}
          subtitle={describeFormat(t, booking)}
        >
          <BookingStateTag booking={booking} />
        </ListRow>
      </RowCard>
      <PermissionNotice />
    </Screen>
  );
}
