import { isOpenBooking } from '@shared/booking';
import { hasAnyoneJoined } from '@shared/bookingTimes';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Booking } from '@/lib/booking/bookings';

import { Identity } from './Identity';

interface NoteCardProps {
  title: string;
  note: string | null;
  emptyText: string;
  children?: ReactNode;
}

export function NoteCard({ title, note, emptyText, children }: NoteCardProps): ReactElement {
  return (
    <Card>
      <Identity picture={<IconCircle name="edit-3" accent="warning" />} title={title} />
      <AppText color={note ? 'textPrimary' : 'textSecondary'}>{note ?? emptyText}</AppText>
      {children}
    </Card>
  );
}

/** Shows once a booking has ended after someone entered its room. */
export function TranscriptLink({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  if (isOpenBooking(booking) || !hasAnyoneJoined(booking)) {
    return null;
  }
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle name="message-square" />}
        title={t('booking.detail.transcript')}
        onPress={() => router.navigate(`/consultation/${booking.id}`)}
      />
    </RowCard>
  );
}
