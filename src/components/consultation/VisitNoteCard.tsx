import { canEditNote } from '@shared/bookingTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteCard } from '@/components/booking/ConsultationRecord';
import { Button } from '@/components/Button';
import { ListenButton } from '@/components/ListenButton';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { useSharedNote, useUnsharedNote } from '@/hooks/consultation/useSharedNote';
import { useServerNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import type { Booking } from '@/lib/booking/bookings';
import { getProfessionalName } from '@/lib/booking/describeBooking';

interface VisitNoteCardProps {
  booking: Booking;
  onEdit(): void;
}

export function VisitNoteCard({ booking, onEdit }: VisitNoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const isEditable = canEditNote(booking, useServerNow());
  const { text, isPending } = useSharedNote(booking);
  const draft = useUnsharedNote(booking);
  const card = { title: t('consultation.note.title'), note: text || null };

  if (role === 'member') {
    const emptyText = isEditable
      ? t('consultation.note.awaited', { name: getProfessionalName(t, booking) })
      : t('consultation.note.none');
    return (
      <NoteCard {...card} emptyText={emptyText}>
        {text ? <ListenButton text={text} /> : null}
      </NoteCard>
    );
  }

  const editLabel = t(text ? 'consultation.note.edit' : 'consultation.note.write');
  return (
    <NoteCard {...card} emptyText={t('consultation.note.none')}>
      {isPending && <Tag accent="warning" icon="clock" label={t('consultation.note.pending')} />}
      {!isPending && text ? <Tag icon="check" label={t('consultation.note.shared')} /> : null}
      {draft !== null && (
        <Notice icon="eye-off" title={t('consultation.note.unshared')} text={draft} />
      )}
      {isEditable && (
        <Button
          variant={text ? 'tonal' : 'filled'}
          icon="edit-3"
          label={draft === null ? editLabel : t('consultation.note.resumeDraft')}
          onPress={onEdit}
        />
      )}
    </NoteCard>
  );
}
