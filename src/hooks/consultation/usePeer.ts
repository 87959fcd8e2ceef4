import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/useProfile';
import type { Booking } from '@/lib/booking/bookings';

/** The other participant of `booking`. */
export function usePeer(booking: Booking): { name: string; hasJoined: boolean } {
  const { t } = useTranslation();
  if (useProfile().role === 'member') {
    return { name: booking.professional.displayName, hasJoined: booking.proJoinedAt !== null };
  }
  return {
    name: booking.member.displayName || t('consultation.anonymousMember'),
    hasJoined: booking.memberJoinedAt !== null,
  };
}
