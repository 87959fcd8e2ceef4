import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { isInCall } from '@/lib/consultation/callSignals';
import { getCallPhase, type CallState } from '@/stores/consultation/callState';

export interface CallPanelProps {
  state: CallState;
  peerName: string;
}

function findDetail({
  local,
  peer,
}: CallState): 'peerMuted' | 'peerOffersVideo' | 'peerAudioOnly' | undefined {
  if (!isInCall(peer)) {
    return undefined;
  }
  if (!peer.isMicrophoneEnabled) {
    return 'peerMuted';
  }
  if (peer.media === 'video') {
    return 'peerOffersVideo';
  }
  return local.media === 'video' ? 'peerAudioOnly' : undefined;
}

export function AudioCallStatus({ state, peerName }: CallPanelProps): ReactElement {
  const { t } = useTranslation();
  const detail = findDetail(state);
  return (
    <View collapsable={false} aria-live="polite" style={styles.status}>
      <ListRow
        leading={<IconCircle name={state.isConnected ? 'phone-call' : 'phone-outgoing'} />}
        title={t(`consultation.call.status.${getCallPhase(state)}`)}
        subtitle={detail && t(`consultation.call.status.${detail}`, { name: peerName })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.sm, marginVertical: -SPACING.xs },
});
