import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useBookingTexts } from '@/hooks/booking/useBookingTexts';
import type { Booking } from '@/lib/booking/bookings';
import { describeFormat } from '@/lib/booking/describeBooking';

import { MODE_ICONS } from './appearance';
import { BookingStateTag } from './BookingStateTag';
import { Identity } from './Identity';

interface BookingSummaryProps {
  booking: Booking;
  /** The other participant. */
  person: { picture: ReactNode; title: string; subtitle?: string };
}

export function BookingSummary({ booking, person }: BookingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { startText } = useBookingTexts(booking);
  return (
    <RowCard>
      <View style={styles.person}>
        <Identity {...person}>
          <BookingStateTag booking={booking} />
        </Identity>
      </View>
      <ListRow
        leading={<IconCircle name={MODE_ICONS[booking.mode]} />}
        title={startText}
        subtitle={describeFormat(t, booking)}
      />
      <ListRow
        leading={<IconCircle name="tag" />}
        title={t(`booking.topics.${booking.topic}`)}
        subtitle={t(`common.countries.${booking.country}`)}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({ person: { paddingVertical: SPACING.md } });
