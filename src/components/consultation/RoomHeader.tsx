import { getSlotEnd } from '@shared/bookingTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { ProfessionalAvatar } from '@/components/booking/ProfessionalAvatar';
import { BackButton } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { usePeer } from '@/hooks/consultation/usePeer';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useProfile } from '@/hooks/useProfile';
import { isInCall } from '@/lib/consultation/callSignals';
import { createStylesHook } from '@/providers/ThemeProvider';

import type { RoomProps } from './RoomProps';

function usePresenceText({ room, booking }: RoomProps): string {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { hasJoined } = usePeer(booking);
  const status = useStore(room, (state) => state.status);
  const { isPeerOnline, isPeerTyping } = useStore(room.presence);

  if (booking.endedAt) {
    return t('consultation.presence.ended');
  }
  if (isPeerOnline) {
    return t(isPeerTyping ? 'consultation.presence.typing' : 'consultation.presence.online');
  }
  if (status === 'connected') {
    return t(hasJoined ? 'consultation.presence.away' : 'consultation.presence.awaited');
  }
  // Without a socket, the peer's presence is unknown.
  return status === 'connecting'
    ? t('consultation.presence.connecting')
    : t('consultation.until', { time: formatTime(getSlotEnd(booking)) });
}

export function RoomHeader({
  room,
  booking,
  onCall,
}: RoomProps & { onCall?(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = useProfile();
  const { name } = usePeer(booking);
  const presenceText = usePresenceText({ room, booking });
  const isConnected = useStore(room, (state) => state.status === 'connected');
  const isPeerOnline = useStore(room.presence, (state) => state.isPeerOnline) && !booking.endedAt;
  const hasCall = useStore(room.call, (state) => isInCall(state.local));

  return (
    <View style={styles.header}>
      <BackButton />
      <View>
        {role === 'member' ? (
          <ProfessionalAvatar
            specialty={booking.professional?.specialty}
            size={TOUCH_TARGET_SIZE}
          />
        ) : (
          <IconCircle name="user" />
        )}
        {isPeerOnline && <View style={styles.onlineDot} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="label" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {name}
        </AppText>
        <AppText
          variant="secondary"
          color={isPeerOnline ? 'primary' : 'textSecondary'}
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
        >
          {presenceText}
        </AppText>
      </View>
      {onCall && !hasCall && (
        <IconButton
          icon={isConnected ? 'video' : 'video-off'}
          label={t('consultation.call.open')}
          isDisabled={!isConnected}
          onPress={onCall}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    minHeight: 72,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flex: 1 },
  onlineDot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
