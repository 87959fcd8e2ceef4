import { canCancelBooking } from '@shared/bookingTimes';
import { MINUTE_MS, SECOND_MS } from '@shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import type { SlotHold } from '@/hooks/booking/useSlotRequest';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow, useServerNow } from '@/hooks/useNow';
import { describeFormat, joinDetails } from '@/lib/booking/describeBooking';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';

function HoldCountdown({ expiresAt }: { expiresAt: Date }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = expiresAt.getTime() - useNow(SECOND_MS).getTime();
  if (remainingMs <= 0) {
    return <Notice accent="danger" icon="alert-circle" text={t('booking.slots.holdExpired')} />;
  }
  const minutes = Math.floor(remainingMs / MINUTE_MS);
  const seconds = Math.floor((remainingMs % MINUTE_MS) / SECOND_MS);
  return <Notice icon="clock" text={t('booking.slots.held', { minutes, seconds })} />;
}

/** What the member is about to request, and for how long it is held. */
export function HoldSummary({ hold: { slot, expiresAt } }: { hold: SlotHold }): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const startText = capitalizeFirstLetter(
    useDateFormatter().formatRelativeDateTime(slot.start, now),
  );
  return (
    <>
      <HoldCountdown expiresAt={expiresAt} />
      {!canCancelBooking(slot.start, now) && (
        <Notice accent="danger" icon="alert-triangle" text={t('booking.slots.startsSoon')} />
      )}
      <AppText variant="label" isCentered>
        {joinDetails([startText, describeFormat(t, slot)])}
      </AppText>
    </>
  );
}
