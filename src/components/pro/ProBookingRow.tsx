import { isOpenBooking } from '@shared/booking';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/booking/appearance';
import { BookingStateTag } from '@/components/booking/BookingStateTag';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Booking } from '@/lib/booking/bookings';
import { joinDetails } from '@/lib/booking/describeBooking';

import { NoteStatusTag } from './NoteStatusTag';

interface ProBookingRowProps {
  booking: Booking;
  /** Shows the time without the day, under a heading that gives the day. */
  isDayHidden?: boolean;
  /** Above a card's buttons, the duration takes the chevron's space. */
  isCardHeader?: boolean;
  children?: ReactNode;
}

/** A booking as the professional sees it. The member's language shows when it is not hers. */
export function ProBookingRow({
  booking,
  isDayHidden,
  isCardHeader,
  children,
}: ProBookingRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { formatTime } = useDateFormatter();
  const { startText } = useBookingTexts(booking);
  const { displayName, ageBand, language } = booking.member;
  return (
    <ListRow
      leading={
        <IconCircle
          name={MODE_ICONS[booking.mode]}
          accent={booking.state === 'requested' ? 'warning' : 'primary'}
        />
      }
      title={joinDetails([
        isDayHidden ? formatTime(booking.start) : startText,
        t(`booking.topics.${booking.topic}`),
      ])}
      subtitle={joinDetails([
        displayName,
        t(`common.ageBands.${ageBand}`),
        t(`common.countries.${booking.country}`),
        language === i18n.language ? '' : t(`booking.languages.${language}`),
        isCardHeader ? t('booking.minutes', { minutes: booking.durationMin }) : '',
      ])}
      trailing={isCardHeader ? false : undefined}
      onPress={() => router.navigate(`/bookings/${booking.id}`)}
    >
      {!isOpenBooking(booking) && <BookingStateTag booking={booking} />}
      {booking.state === 'done' && <NoteStatusTag booking={booking} />}
      {children}
    </ListRow>
  );
}
