import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import { useAction } from '@/hooks/useAction';
import { useServerNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import {
  isAnnouncedBooking,
  isJoinableBooking,
  type AnnouncedBooking,
} from '@/lib/booking/bookings';
import { useAccount } from '@/providers/AccountProvider';
import { BOOKING_CACHE, markBookingRead } from '@/stores/booking/bookingCache';

import { STATE_APPEARANCES } from './appearance';
import { ButtonRow } from './ButtonRow';

function BookingNotice({ booking }: { booking: AnnouncedBooking }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const { startText } = useBookingTexts(booking);
  const dismissal = useAction(() => markBookingRead(account, booking.id));
  return (
    <Notice
      accent={booking.state === 'confirmed' ? 'primary' : 'warning'}
      icon={STATE_APPEARANCES[booking.state].icon}
      title={t(`booking.updates.${booking.state}`)}
      text={startText}
    >
      <ButtonRow
        buttons={[
          { label: t('common.understood'), variant: 'outlined', onPress: dismissal.run },
          {
            label: t('booking.updates.open'),
            variant: 'outlined',
            onPress: () => router.navigate(`/appointments/${booking.id}`),
          },
        ]}
      />
    </Notice>
  );
}

/** One notice for each answer or cancellation that the member has not yet seen. */
export function BookingNotices(): ReactElement[] {
  const { bookings, unreadIds } = useStoredValue(BOOKING_CACHE);
  const now = useServerNow();
  return bookings
    .filter(isAnnouncedBooking)
    .filter((booking) => unreadIds.includes(booking.id) && !isJoinableBooking(booking, now))
    .map((booking) => <BookingNotice key={booking.id} booking={booking} />);
}
