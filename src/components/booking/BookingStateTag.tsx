import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/Tag';
import { SPACING } from '@/constants/theme';
import type { Booking } from '@/lib/booking/bookings';

import { STATE_APPEARANCES } from './appearance';

export function BookingStateTag({
  booking: { state, reason },
}: {
  booking: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const label = t(`booking.states.${reason === 'expired' ? reason : state}`);
  return <Tag {...STATE_APPEARANCES[state]} label={label} style={styles.tag} />;
}

const styles = StyleSheet.create({ tag: { marginTop: SPACING.xs } });
