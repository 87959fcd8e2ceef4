import { canCancelBooking, getCancellationCutoff } from '@shared/bookingTimes';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { BookingSummary } from '@/components/booking/BookingSummary';
import { CancelButton } from '@/components/booking/CancelButton';
import { NoteCard, TranscriptLink } from '@/components/booking/ConsultationRecord';
import { JoinButton } from '@/components/booking/JoinButton';
import { ProfessionalAvatar } from '@/components/booking/ProfessionalAvatar';
import { Button } from '@/components/Button';
import { ListenButton } from '@/components/ListenButton';
import { Notice } from '@/components/Notice';
import { useBookingPolling } from '@/hooks/booking/useBookingPolling';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import { useShowError } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { isUpcomingBooking, type Booking } from '@/lib/booking/bookings';
import { getProfessionalName } from '@/lib/booking/describeBooking';
import { useAccount } from '@/providers/AccountProvider';
import { BOOKING_CACHE, markBookingRead } from '@/stores/booking/bookingCache';

function OpenBookingActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const isConfirmed = booking.state === 'confirmed';
  const isPastCutoff = !canCancelBooking(booking.start, now);
  return (
    <>
      <JoinButton booking={booking} />
      <CancelButton
        booking={booking}
        consequence={t('booking.cancellation.message')}
        refusal={isConfirmed && isPastCutoff ? t('errors.cancellation_too_late') : undefined}
      />
      {isConfirmed && !isPastCutoff && (
        <AppText variant="secondary" isCentered>
          {t('booking.detail.cancellableUntil', {
            time: formatRelativeDateTime(getCancellationCutoff(booking.start), now),
          })}
        </AppText>
      )}
    </>
  );
}

function Appointment({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const showError = useShowError();
  const { explanation } = useBookingTexts(booking);
  const isUpcoming = isUpcomingBooking(booking, useServerNow());
  const specialty = booking.professional?.specialty;
  useBookingPolling(booking.state === 'requested');

  const isUnread = useStoredValue(BOOKING_CACHE).unreadIds.includes(booking.id);
  useEffect(() => {
    if (isUnread) {
      markBookingRead(account, booking.id).catch(showError);
    }
  }, [isUnread, account, booking.id, showError]);

  return (
    <>
      <BookingSummary
        booking={booking}
        person={{
          picture: <ProfessionalAvatar specialty={specialty} size={76} />,
          title: getProfessionalName(t, booking),
          subtitle: specialty && t(`booking.specialties.${specialty}`),
        }}
      />
      {booking.state === 'done' ? (
        <NoteCard
          title={t('booking.detail.note')}
          note={booking.note}
          emptyText={t('booking.detail.noNote')}
        >
          {booking.note ? <ListenButton text={booking.note} /> : null}
        </NoteCard>
      ) : (
        <Notice accent={booking.state === 'confirmed' ? 'primary' : 'warning'} text={explanation} />
      )}
      <TranscriptLink booking={booking} />
      {isUpcoming ? (
        <OpenBookingActions booking={booking} />
      ) : (
        <Button
          icon="calendar"
          label={t('booking.bookAgain')}
          onPress={() => router.navigate(`/book?topic=${booking.topic}`)}
        />
      )}
    </>
  );
}

export default function AppointmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingScreen title={t('booking.detail.title')} bookingId={id} content={Appointment} />;
}
