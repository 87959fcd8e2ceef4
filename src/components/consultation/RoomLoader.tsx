import { canJoinBooking } from '@shared/bookingTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView } from '@/components/StatusView';
import { useRoom } from '@/hooks/consultation/useRoom';
import { useServerNow } from '@/hooks/useNow';
import { isUnknownRoomError } from '@/stores/consultation/roomConnection';

import { Room } from './Room';
import { UnavailableRoom } from './UnavailableRoom';

export function RoomLoader({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const room = useRoom(bookingId);
  const booking = useStore(room, (state) => state.booking);
  const error = useStore(room, (state) => state.error);
  const isConnected = useStore(room, (state) => state.status === 'connected');

  if (isUnknownRoomError(error)) {
    return <UnavailableRoom booking={null} />;
  }
  if (!booking) {
    return (
      <Screen header={<BackHeader title={t('consultation.title')} />} isCentered={Boolean(error)}>
        {error ? <ErrorView error={error} onRetry={room.restartConnection} /> : <Skeleton />}
      </Screen>
    );
  }
  if (isConnected || booking.endedAt || canJoinBooking(booking, now)) {
    return <Room room={room} booking={booking} />;
  }
  return <UnavailableRoom booking={booking} />;
}
