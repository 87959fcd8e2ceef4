import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { useBookingAction } from '@/hooks/booking/useBookingAction';
import type { Booking } from '@/lib/booking/bookings';

interface CancelButtonProps {
  booking: Booking;
  /** What the confirmation says will happen. */
  consequence: string;
  /** When set, a tap shows this notice instead of the confirmation. */
  refusal?: string;
}

/** Withdraws a request or cancels a confirmed booking, after a confirmation. */
export function CancelButton({ booking, consequence, refusal }: CancelButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isTapped, setIsTapped] = useState(false);
  const cancellation = useBookingAction(booking.id, 'cancel', { errorDisplay: 'inline' });
  const state = booking.state === 'requested' ? 'requested' : 'confirmed';
  const noticeText = isTapped ? refusal : cancellation.errorMessage;

  function confirmCancellation(): void {
    setIsTapped(false);
    cancellation.run();
  }

  return (
    <>
      {noticeText ? <Notice accent="danger" icon="alert-circle" text={noticeText} /> : null}
      <Button
        variant="outlined"
        icon="x"
        label={t(`booking.cancellation.${state}.action`)}
        isLoading={cancellation.isPending}
        onPress={() => setIsTapped(true)}
      />
      {isTapped && !refusal && (
        <Dialog
          title={t(`booking.cancellation.${state}.title`)}
          message={consequence}
          actions={[
            {
              label: t(`booking.cancellation.${state}.confirm`),
              accent: 'danger',
              onPress: confirmCancellation,
            },
          ]}
          dismissLabel={t('booking.cancellation.keep')}
          onDismiss={() => setIsTapped(false)}
        />
      )}
    </>
  );
}
