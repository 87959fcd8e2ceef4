import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/booking/ButtonRow';
import { Dialog } from '@/components/Dialog';
import { useBookingAction } from '@/hooks/booking/useBookingAction';

export function RequestButtons({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptance = useBookingAction(bookingId, 'accept', {
    successText: t('pro.requests.accepted'),
  });
  const refusal = useBookingAction(bookingId, 'decline', {
    successText: t('pro.requests.declined'),
  });

  function declineRequest(): void {
    setIsConfirming(false);
    refusal.run();
  }

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: t('pro.requests.decline'),
            variant: 'outlined',
            isLoading: refusal.isPending,
            isDisabled: acceptance.isPending,
            onPress: () => setIsConfirming(true),
          },
          {
            label: t('pro.requests.accept'),
            variant: 'tonal',
            icon: 'check',
            isLoading: acceptance.isPending,
            isDisabled: refusal.isPending,
            onPress: acceptance.run,
          },
        ]}
      />
      {isConfirming && (
        <Dialog
          title={t('pro.requests.declineTitle')}
          message={t('pro.requests.declineMessage')}
          actions={[
            { label: t('pro.requests.declineConfirm'), accent: 'danger', onPress: declineRequest },
          ]}
          dismissLabel={t('booking.cancellation.keep')}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
