import { getJoinOpeningTime, getRequestDeadline } from '@shared/bookingTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { JoinButton } from '@/components/booking/JoinButton';
import { Card, RowCard } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import { isJoinableBooking, type Booking } from '@/lib/booking/bookings';

import { ProBookingRow } from './ProBookingRow';
import { RequestButtons } from './RequestButtons';

interface BookingCardProps {
  booking: Booking;
}

function RoomTag({ booking }: BookingCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  if (!isJoinableBooking(booking, useServerNow())) {
    return (
      <Tag
        icon="clock"
        label={t('pro.day.opensAt', { time: formatTime(getJoinOpeningTime(booking.start)) })}
      />
    );
  }
  if (!booking.memberJoinedAt) {
    return null;
  }
  const label = booking.proJoinedAt ? t('pro.day.inProgress') : t('pro.day.memberWaiting');
  return <Tag accent="fertile" icon="user-check" label={label} />;
}

export function ConsultationCard({ booking }: BookingCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ProBookingRow booking={booking} isDayHidden isCardHeader />
      <RoomTag booking={booking} />
      <JoinButton booking={booking} style={styles.joinButton} />
    </Card>
  );
}

export function RequestCard({ booking }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const deadline = getRequestDeadline(booking.start, booking.createdAt);
  return (
    <Card style={styles.card}>
      <ProBookingRow booking={booking} isCardHeader>
        {deadline < new Date(booking.start) && (
          <AppText variant="secondary" color="warning">
            {t('pro.requests.answerBy', { time: formatRelativeDateTime(deadline, now) })}
          </AppText>
        )}
      </ProBookingRow>
      <RequestButtons bookingId={booking.id} />
    </Card>
  );
}

export function HistoryCard({ booking }: BookingCardProps): ReactElement {
  return (
    <RowCard>
      <ProBookingRow booking={booking} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: 14, gap: 0 },
  joinButton: { marginTop: SPACING.sm },
});
