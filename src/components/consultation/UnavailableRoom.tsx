import { getJoinOpeningTime } from '@shared/bookingTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/Header';
import { Hourglass } from '@/components/illustrations/consultation/Hourglass';
import { Signpost } from '@/components/illustrations/Signpost';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useServerNow } from '@/hooks/useNow';
import type { Booking } from '@/lib/booking/bookings';

function getReason(booking: Booking | null): 'unknown' | 'requested' | 'upcoming' {
  if (!booking) {
    return 'unknown';
  }
  return booking.state === 'requested' ? 'requested' : 'upcoming';
}

/** A room that has not opened yet or, when `booking` is null, that is not this account's. */
export function UnavailableRoom({ booking }: { booking: Booking | null }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormatter();
  const now = useServerNow();
  const goBack = useGoBack();
  const reason = getReason(booking);
  const time = booking ? formatRelativeDateTime(getJoinOpeningTime(booking.start), now) : '';

  return (
    <Screen header={<BackHeader title={t('consultation.title')} />} isCentered>
      <StatusView
        illustration={booking ? Hourglass : Signpost}
        title={t(`consultation.unavailable.${reason}.title`)}
        message={t(`consultation.unavailable.${reason}.message`, { time })}
        action={{ label: t('common.understood'), variant: 'tonal', onPress: goBack }}
      />
    </Screen>
  );
}
