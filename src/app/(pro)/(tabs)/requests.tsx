import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingCardList } from '@/components/booking/BookingCardList';
import { LetterTray } from '@/components/illustrations/booking/LetterTray';
import { RequestCard } from '@/components/pro/BookingCards';
import { ProTabHeader } from '@/components/pro/ProTabHeader';
import { ScreenFrame } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useBookingPolling } from '@/hooks/booking/useBookingPolling';
import { useRequests } from '@/hooks/pro/useRequests';

export default function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = useRequests();
  useBookingPolling(true);
  return (
    <ScreenFrame header={<ProTabHeader title={t('pro.requests.title')} />}>
      <BookingCardList
        bookings={requests}
        card={RequestCard}
        emptyView={
          <StatusView
            illustration={LetterTray}
            title={t('pro.requests.empty.title')}
            message={t('pro.requests.empty.message')}
          />
        }
      />
    </ScreenFrame>
  );
}
