import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { useBookingList } from '@/hooks/booking/useBookingList';
import type { Action } from '@/hooks/useAction';
import type { Booking } from '@/lib/booking/bookings';

import { LoadingView } from './LoadingView';

interface BookingCardListProps {
  bookings: Booking[];
  card: ComponentType<{ booking: Booking }>;
  /** A StatusView, shown once the list is known to be empty. */
  emptyView: ReactElement;
  header?: ReactNode;
  /** Given while the server has older bookings. */
  loadOlder?: Action;
}

/** A virtualized list of stored bookings, with its loading, error and empty states and pull to refresh. */
export function BookingCardList({
  bookings,
  card: BookingCard,
  emptyView,
  header,
  loadOlder,
}: BookingCardListProps): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, error, refresh } = useBookingList();
  return (
    <CardList
      data={bookings}
      keyExtractor={({ id }) => id}
      // The key keeps a recycled cell from carrying an open dialog over to another booking.
      renderItem={({ item }) => <BookingCard key={item.id} booking={item} />}
      header={header}
      refreshing={isLoaded && refresh.isPending}
      onRefresh={refresh.run}
      ListEmptyComponent={
        isLoaded ? <Card>{emptyView}</Card> : <LoadingView error={error} onRetry={refresh.run} />
      }
      ListFooterComponent={
        loadOlder && (
          <Button
            variant="text"
            label={t('booking.consult.showOlder')}
            isLoading={loadOlder.isPending}
            onPress={loadOlder.run}
          />
        )
      }
    />
  );
}
