import { canEditNote, haveBothJoined } from '@shared/bookingTimes';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { BookingSummary } from '@/components/booking/BookingSummary';
import { CancelButton } from '@/components/booking/CancelButton';
import { NoteCard, TranscriptLink } from '@/components/booking/ConsultationRecord';
import { JoinButton } from '@/components/booking/JoinButton';
import { Button } from '@/components/Button';
import { IconCircle } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { RequestButtons } from '@/components/pro/RequestButtons';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import { useServerNow } from '@/hooks/useNow';
import type { Booking } from '@/lib/booking/bookings';
import { joinDetails } from '@/lib/booking/describeBooking';

function ProBooking({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useServerNow();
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
            t(`common.languages.${member.language}`),
          ]),
        }}
      />
      {state === 'done' ? (
        <NoteCard
          title={t('pro.detail.note')}
          note={booking.note}
          emptyText={t('pro.detail.noNote')}
        >
          {canEditNote(booking, now) && (
            <>
              <Button
                variant="tonal"
                label={t('pro.detail.editNote')}
                onPress={() => router.navigate(`/consultation/${booking.id}`)}
              />
              <AppText variant="secondary">{explanation}</AppText>
            </>
          )}
        </NoteCard>
      ) : (
        <Notice accent={state === 'confirmed' ? 'primary' : 'warning'} text={explanation} />
      )}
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
