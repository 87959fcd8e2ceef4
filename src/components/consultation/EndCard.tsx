import { haveBothJoined } from '@shared/bookingTimes';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconCircle } from '@/components/Icon';
import { AlarmClock } from '@/components/illustrations/booking/AlarmClock';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import { useProfile } from '@/hooks/useProfile';
import type { Booking } from '@/lib/booking/bookings';

import { ThreadCard } from './ThreadCard';

export function EndCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { role } = useProfile();
  const { explanation } = useBookingTexts(booking);

  if (booking.state === 'done') {
    return (
      <ThreadCard
        picture={<IconCircle name="check" />}
        title={t('consultation.ended.title')}
        message={t('consultation.ended.message')}
      />
    );
  }
  return (
    <ThreadCard
      picture={<AlarmClock size={88} />}
      title={t(
        haveBothJoined(booking)
          ? 'consultation.ended.interruptedTitle'
          : 'consultation.ended.missedTitle',
      )}
      message={explanation}
    >
      {role === 'member' && (
        <Button label={t('consultation.ended.rebook')} onPress={() => router.dismissTo('/book')} />
      )}
    </ThreadCard>
  );
}
