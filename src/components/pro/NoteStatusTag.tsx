import { canEditNote } from '@shared/bookingTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/Tag';
import { SPACING } from '@/constants/theme';
import { useSharedNote, useUnsharedNote } from '@/hooks/consultation/useSharedNote';
import { useServerNow } from '@/hooks/useNow';
import type { Booking } from '@/lib/booking/bookings';

/** Marks a note that the member has not yet received, while it can still reach her. */
export function NoteStatusTag({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const isEditable = canEditNote(booking, useServerNow());
  const { isPending } = useSharedNote(booking);
  const draft = useUnsharedNote(booking);
  if (isEditable && draft !== null) {
    return (
      <Tag accent="warning" icon="edit-3" label={t('pro.day.noteUnshared')} style={styles.tag} />
    );
  }
  if (isPending) {
    return (
      <Tag accent="warning" icon="clock" label={t('pro.day.notePending')} style={styles.tag} />
    );
  }
  return null;
}

const styles = StyleSheet.create({ tag: { marginTop: SPACING.xs } });
