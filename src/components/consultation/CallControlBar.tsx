import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { getSharedMedia, isInCall } from '@/lib/consultation/callSignals';
import type { CallStore } from '@/stores/consultation/callStore';

/** Renders nothing outside a call. */
export function CallControlBar({ call }: { call: CallStore }): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'consultation.call.controls' });
  const { local, peer, isSpeakerEnabled } = useStore(call);
  const flipping = useAction(call.flipCamera);
  const videoStart = useAction(() => call.startCall('video'));
  if (!isInCall(local)) {
    return null;
  }
  const { isMicrophoneEnabled, isCameraEnabled } = local;

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isMicrophoneEnabled ? 'mic' : 'mic-off'}
        variant={isMicrophoneEnabled ? 'outlined' : 'filled'}
        label={t(isMicrophoneEnabled ? 'mute' : 'unmute')}
        onPress={() => call.setMicrophoneEnabled(!isMicrophoneEnabled)}
      />
      {local.media === 'video' ? (
        <IconButton
          icon={isCameraEnabled ? 'video' : 'video-off'}
          variant={isCameraEnabled ? 'outlined' : 'filled'}
          label={t(isCameraEnabled ? 'disableCamera' : 'enableCamera')}
          onPress={() => call.setCameraEnabled(!isCameraEnabled)}
        />
      ) : (
        <IconButton
          icon="video-off"
          variant="filled"
          label={t('startVideo')}
          isDisabled={videoStart.isPending}
          onPress={videoStart.run}
        />
      )}
      {getSharedMedia(local, peer) === 'video' && (
        <IconButton
          icon="refresh-cw"
          label={t('flipCamera')}
          isDisabled={!isCameraEnabled}
          onPress={flipping.run}
        />
      )}
      <IconButton
        icon={isSpeakerEnabled ? 'volume-2' : 'volume-1'}
        variant={isSpeakerEnabled ? 'filled' : 'outlined'}
        label={t(isSpeakerEnabled ? 'disableSpeaker' : 'enableSpeaker')}
        onPress={() => call.setSpeakerEnabled(!isSpeakerEnabled)}
      />
      <IconButton
        icon="phone-off"
        variant="filled"
        color="danger"
        label={t('hangUp')}
        onPress={() => call.endCall('hang_up')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: SPACING.xs },
});
