import { canJoinBooking, getRequestDeadline } from '@shared/bookingTimes';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { getBookingOutcome, isOutdatedBooking, type Booking } from '@/lib/booking/bookings';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';

interface BookingTexts {
  /** Such as "Demain à 10 h 30". */
  startText: string;
  /** The state and its reason, as a sentence for the signed-in role. */
  explanation: string;
}

export function useBookingTexts(booking: Booking): BookingTexts {
  const { t } = useTranslation();
  const { role } = useProfile();
  const now = useServerNow();
  const { formatRelativeDateTime } = useDateFormatter();

  function getExplanation(): string {
    if (isOutdatedBooking(booking, now)) {
      return t('booking.detail.outdated');
    }
    const outcome = getBookingOutcome(booking);
    const deadline = formatRelativeDateTime(
      getRequestDeadline(booking.start, booking.createdAt),
      now,
    );
    if (role === 'pro') {
      return t(`pro.explanations.${outcome}`, { deadline });
    }
    if (canJoinBooking(booking, now)) {
      return t('booking.detail.ready');
    }
    return t(`booking.explanations.${outcome}`, {
      name: booking.professional?.displayName ?? t('booking.formerProfessional.subject'),
      deadline,
    });
  }

  return {
    startText: capitalizeFirstLetter(formatRelativeDateTime(booking.start, now)),
    explanation: getExplanation(),
  };
}
