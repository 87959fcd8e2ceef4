import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingCardList } from '@/components/booking/BookingCardList';
import { BackHeader } from '@/components/Header';
import { CheckedCalendar } from '@/components/illustrations/booking/CheckedCalendar';
import { HistoryCard } from '@/components/pro/BookingCards';
import { ScreenFrame } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { usePastBookings } from '@/hooks/booking/usePastBookings';

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookings, loadOlder } = usePastBookings();
  return (
    <ScreenFrame header={<BackHeader title={t('pro.history.title')} />}>
      <BookingCardList
        bookings={bookings}
        loadOlder={loadOlder}
        card={HistoryCard}
        emptyView={
          <StatusView
            illustration={CheckedCalendar}
            title={t('pro.history.empty.title')}
            message={t('pro.history.empty.message')}
          />
        }
      />
    </ScreenFrame>
  );
}
