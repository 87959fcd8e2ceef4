import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoomLoader } from '@/components/consultation/RoomLoader';
import { UnavailableRoom } from '@/components/consultation/UnavailableRoom';
import { useAccount } from '@/providers/AccountProvider';

export default function ConsultationScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  if (useAccount().isGuest) {
    return <UnavailableRoom booking={null} />;
  }
  return <RoomLoader key={bookingId} bookingId={bookingId} />;
}
