import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/useProfile';
import type { Booking } from '@/lib/booking/bookings';
import { getProfessionalName } from '@/lib/booking/describeBooking';

/** The other participant of `booking`. */
export function usePeer(booking: Booking): { name: string; hasJoined: boolean } {
  const { t } = useTranslation();
  if (useProfile().role === 'member') {
    return { name: getProfessionalName(t, booking), hasJoined: booking.proJoinedAt !== null };
  }
  return {
    name: booking.member.displayName || t('consultation.anonymousMember'),
    hasJoined: booking.memberJoinedAt !== null,
  };
}
