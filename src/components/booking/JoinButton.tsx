import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { useServerNow } from '@/hooks/useNow';
import { isJoinableBooking, type Booking } from '@/lib/booking/bookings';

/** Shows only while the consultation room is open. */
export function JoinButton({
  booking,
  style,
}: { booking: Booking } & Pick<ButtonProps, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  if (!isJoinableBooking(booking, useServerNow())) {
    return null;
  }
  return (
    <Button
      label={t('booking.join')}
      onPress={() => router.navigate(`/consultation/${booking.id}`)}
      style={style}
    />
  );
}
