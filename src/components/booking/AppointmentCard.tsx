import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import type { Booking } from '@/lib/booking/bookings';
import { getProfessionalName, joinDetails } from '@/lib/booking/describeBooking';

import { MODE_ICONS } from './appearance';
import { BookingStateTag } from './BookingStateTag';
import { JoinButton } from './JoinButton';

/** A member's booking in a list. It leaves the topic out, since others may see the screen. */
export function AppointmentCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { startText } = useBookingTexts(booking);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconCircle name={MODE_ICONS[booking.mode]} />}
        title={startText}
        subtitle={joinDetails([
          getProfessionalName(t, booking),
          t(`booking.modes.${booking.mode}`),
        ])}
        onPress={() => router.navigate(`/appointments/${booking.id}`)}
      >
        <BookingStateTag booking={booking} />
      </ListRow>
      <JoinButton booking={booking} style={styles.joinButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  joinButton: { marginBottom: SPACING.md },
});
