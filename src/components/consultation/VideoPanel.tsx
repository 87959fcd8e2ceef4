import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/providers/RuntimeProvider';
import { createStylesHook } from '@/providers/ThemeProvider';
import { getCallPhase } from '@/stores/consultation/callState';

import type { CallPanelProps } from './AudioCallStatus';

const WINDOW_HEIGHT_RATIO = 0.32;
const SELF_VIEW_WIDTH = 72;

export function VideoPanel({ state, peerName }: CallPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CallVideoView } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const { local, peer, localStream, remoteStream, isConnected, facingMode } = state;
  const placeholder = isConnected ? 'peerCameraOff' : getCallPhase(state);

  return (
    <View style={[styles.panel, { height }]}>
      {isConnected && remoteStream && peer?.isCameraEnabled ? (
        <CallVideoView stream={remoteStream} />
      ) : (
        <View collapsable={false} aria-live="polite" style={styles.placeholder}>
          <Icon name={isConnected ? 'video-off' : 'phone-outgoing'} size={32} color="primary" />
          <AppText variant="label" color="primary" isCentered>
            {t(`consultation.call.status.${placeholder}`, { name: peerName })}
          </AppText>
        </View>
      )}
      {localStream && local.isCameraEnabled && (
        <View style={styles.selfView}>
          <CallVideoView stream={localStream} isMirrored={facingMode === 'user'} isOverlay />
        </View>
      )}
      {isConnected && peer?.isMicrophoneEnabled === false && (
        <Tag
          accent="warning"
          icon="mic-off"
          label={t('consultation.call.status.peerMuted')}
          style={styles.mutedTag}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    borderRadius: RADIUS.button,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
  },
  selfView: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: SELF_VIEW_WIDTH,
    aspectRatio: 3 / 4,
    borderRadius: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
    overflow: 'hidden',
  },
  mutedTag: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
}));
