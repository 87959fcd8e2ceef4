import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { usePeer } from '@/hooks/consultation/usePeer';
import { getSharedMedia, isInCall } from '@/lib/consultation/callSignals';

import { AudioCallStatus } from './AudioCallStatus';
import { CallControlBar } from './CallControlBar';
import type { RoomProps } from './RoomProps';
import { VideoPanel } from './VideoPanel';

/** The call above the thread or, without one, an invitation to start or answer it. */
export function CallArea({
  room,
  booking,
  onCall,
}: RoomProps & { onCall(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { name } = usePeer(booking);
  const state = useStore(room.call);
  const isPeerOnline = useStore(room.presence, (presence) => presence.isPeerOnline);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (isInCall(state.local)) {
    const Panel =
      getSharedMedia(state.local, state.peer) === 'video' ? VideoPanel : AudioCallStatus;
    return (
      <Card style={styles.area}>
        {!isKeyboardVisible && <Panel state={state} peerName={name} />}
        <CallControlBar call={room.call} />
      </Card>
    );
  }

  const isPeerCalling = isInCall(state.peer);
  const isSuggested = state.notices.length === 0 && !isKeyboardVisible;
  if (!isPeerOnline || !(isPeerCalling || isSuggested)) {
    return null;
  }
  return (
    <Card style={[styles.area, styles.invitation]}>
      <AppText variant="label" aria-live="polite" style={styles.invitationText}>
        {t(isPeerCalling ? 'consultation.call.invitation' : 'consultation.call.available', {
          name,
        })}
      </AppText>
      <Button
        variant={isPeerCalling ? 'filled' : 'tonal'}
        icon="phone"
        label={t(isPeerCalling ? 'consultation.call.answer' : 'consultation.call.start')}
        onPress={onCall}
        style={styles.invitationButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  area: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    padding: SPACING.sm,
    gap: SPACING.sm,
  },
  invitation: { flexDirection: 'row', alignItems: 'center' },
  invitationText: { flex: 1, paddingLeft: SPACING.sm },
  invitationButton: { minHeight: TOUCH_TARGET_SIZE },
});
