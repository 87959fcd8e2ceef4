import { MAX_NOTE_LENGTH } from '@shared/booking';
import { NOTE_AMENDMENT_WINDOW_MS } from '@shared/bookingTimes';
import { normalizeMessageText } from '@shared/message';
import { addMilliseconds } from '@shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { TextField } from '@/components/TextField';
import { useDraft } from '@/hooks/consultation/useDraft';
import { useSharedNote } from '@/hooks/consultation/useSharedNote';
import { useAction } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useHardwareBack } from '@/hooks/useGoBack';
import { useServerNow } from '@/hooks/useNow';

import { CallControlBar } from './CallControlBar';
import type { RoomProps } from './RoomProps';

function VisibilityNotice({ endedAt }: { endedAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormatter();
  const now = useServerNow();
  if (!endedAt) {
    return <Notice accent="primary" icon="eye-off" text={t('consultation.note.privateHint')} />;
  }
  const deadline = addMilliseconds(new Date(endedAt), NOTE_AMENDMENT_WINDOW_MS);
  const text = t('consultation.note.shareHint', { time: formatRelativeDateTime(deadline, now) });
  return <Notice accent="primary" icon="eye" text={text} />;
}

/** The draft stays on this device until it is shared, so the member never reads half a sentence. */
export function NoteEditor({
  room,
  booking,
  onClose,
}: RoomProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const sharedText = useSharedNote(booking).text;
  const { text, setText, isSaved, errorMessage } = useDraft(`note/${booking.id}`, sharedText);
  const note = normalizeMessageText(text);
  const remainingCount = MAX_NOTE_LENGTH - note.length;
  const canShare = booking.state === 'done';
  const sharing = useAction(async () => {
    // The draft is deleted only when it equals the shared text.
    setText(note);
    await room.shareNote(note);
    onClose();
  });
  useHardwareBack(true, onClose);

  const footer = canShare ? (
    <Button
      icon="send"
      label={t('consultation.note.share')}
      isDisabled={note === sharedText || remainingCount < 0}
      isLoading={sharing.isPending}
      onPress={sharing.run}
    />
  ) : (
    <Button variant="tonal" label={t('consultation.note.backToChat')} onPress={onClose} />
  );

  return (
    <Screen
      header={<BackHeader title={t('consultation.note.title')} onBack={onClose} />}
      footer={footer}
    >
      <CallControlBar call={room.call} />
      <VisibilityNotice endedAt={canShare ? booking.endedAt : null} />
      <TextField
        multiline
        label={t('consultation.note.label')}
        placeholder={t('consultation.note.placeholder')}
        hint={t('chat.remaining', { count: remainingCount })}
        error={remainingCount < 0 ? t('chat.excess', { count: -remainingCount }) : errorMessage}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {isSaved && <Tag icon="check" label={t('consultation.note.saved')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 220 },
});
