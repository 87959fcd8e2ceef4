import { haveBothJoined } from '@shared/bookingTimes';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingScreen } from '@/components/booking/BookingScreen';
import { BookingSummary } from '@/components/booking/BookingSummary';
import { CancelButton } from '@/components/booking/CancelButton';
import { TranscriptLink } from '@/components/booking/ConsultationRecord';
import { JoinButton } from '@/components/booking/JoinButton';
import { VisitNoteCard } from '@/components/consultation/VisitNoteCard';
import { IconCircle } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { RequestButtons } from '@/components/pro/RequestButtons';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import type { Booking } from '@/lib/booking/bookings';
import { joinDetails } from '@/lib/booking/describeBooking';

function ProBooking({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { explanation } = useBookingTexts(booking);
  const { state, member } = booking;
  return (
    <>
      <BookingSummary
        booking={booking}
        person={{
          picture: <IconCircle name="user" />,
          title: member.displayName || t('pro.anonymousMember'),
          subtitle: joinDetails([
            t(`common.ageBands.${member.ageBand}`),
            t(`booking.languages.${member.language}`),
          ]),
        }}
      />
      {state === 'done' && (
        <VisitNoteCard
          booking={booking}
          onEdit={() => router.navigate(`/consultation/${booking.id}?view=note`)}
        />
      )}
      <Notice
        accent={state === 'confirmed' || state === 'done' ? 'primary' : 'warning'}
        text={explanation}
      />
      {state === 'requested' && <RequestButtons bookingId={booking.id} />}
      <JoinButton booking={booking} />
      {state === 'confirmed' && !haveBothJoined(booking) && (
        <CancelButton booking={booking} consequence={t('pro.detail.cancelMessage')} />
      )}
      <TranscriptLink booking={booking} />
    </>
  );
}

export default function ProBookingScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingScreen title={t('pro.detail.title')} bookingId={id} content={ProBooking} />;
}
