import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { MessageList } from '@/components/chat/MessageList';
import { TypingIndicator } from '@/components/chat/TypingIndicator';
import { SPACING } from '@/constants/theme';
import { usePeer } from '@/hooks/consultation/usePeer';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useStoredValue } from '@/hooks/useStoredValue';
import { buildThread, type ThreadItem } from '@/lib/consultation/buildThread';
import { OUTBOX } from '@/stores/consultation/outbox';

import { CallNoticeRow } from './CallNoticeRow';
import { EndCard } from './EndCard';
import type { RoomProps } from './RoomProps';
import { VisitNoteCard } from './VisitNoteCard';
import { WelcomeCard } from './WelcomeCard';

interface RoomThreadProps extends RoomProps {
  onCall(): void;
  onOpenNote(): void;
}

function EarlierMessagesButton({ room }: Pick<RoomProps, 'room'>): ReactElement {
  const { t } = useTranslation();
  const loading = useAction(room.loadEarlierMessages);
  return (
    <Button
      variant="text"
      label={t('consultation.showEarlier')}
      isLoading={loading.isPending}
      onPress={loading.run}
    />
  );
}

export function RoomThread({ room, booking, onCall, onOpenNote }: RoomThreadProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { name } = usePeer(booking);
  const outbox = useStoredValue(OUTBOX);
  const messages = useStore(room, (state) => state.messages);
  const hasEarlierMessages = useStore(room, (state) => state.omittedCount > 0);
  const notices = useStore(room.call, (state) => state.notices);
  const isPeerTyping = useStore(room.presence, (state) => state.isPeerTyping);
  const isRunning = booking.endedAt === null;

  const items = useMemo(() => {
    const queuedMessages = outbox.filter(({ bookingId }) => bookingId === booking.id);
    return buildThread({ role, messages, queuedMessages, notices });
  }, [role, messages, outbox, notices, booking.id]);

  function renderItem(item: ThreadItem): ReactElement {
    return 'body' in item ? (
      <MessageBubble {...item} authorName={name} />
    ) : (
      <CallNoticeRow room={room} booking={booking} notice={item} onRetry={onCall} />
    );
  }

  return (
    <MessageList
      items={items}
      renderItem={renderItem}
      header={
        hasEarlierMessages ? (
          <EarlierMessagesButton room={room} />
        ) : (
          isRunning && <WelcomeCard booking={booking} />
        )
      }
      footer={
        isRunning ? (
          isPeerTyping && <TypingIndicator label={t('consultation.typing', { name })} />
        ) : (
          <View style={styles.outcome}>
            <EndCard booking={booking} />
            {booking.state === 'done' && <VisitNoteCard booking={booking} onEdit={onOpenNote} />}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg, gap: SPACING.md },
});
