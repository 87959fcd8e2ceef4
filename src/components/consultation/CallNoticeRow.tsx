import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Tag } from '@/components/Tag';
import { usePeer } from '@/hooks/consultation/usePeer';
import { useAction } from '@/hooks/useAction';
import type { CallNotice } from '@/lib/consultation/callSignals';
import { useServices } from '@/providers/RuntimeProvider';

import type { RoomProps } from './RoomProps';

interface CallNoticeRowProps extends RoomProps {
  notice: CallNotice;
  onRetry(): void;
}

/** Says why the call stepped down. The latest notice offers a retry for as long as it applies. */
export function CallNoticeRow({
  room,
  booking,
  notice,
  onRetry,
}: CallNoticeRowProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'consultation.call.notice' });
  const { system } = useServices();
  const { name } = usePeer(booking);
  const { media, reason, isCausedByPeer } = notice;
  const settingsOpening = useAction(() => system.openSettings());
  const videoRetry = useAction(() => room.call.startCall('video'));
  const isConnected = useStore(room, (state) => state.status === 'connected');
  const isCurrent = useStore(
    room.call,
    ({ notices, local }) => notices.at(-1) === notice && local.media === media,
  );
  const canRetry = isCurrent && isConnected && !booking.endedAt && reason !== 'hang_up';
  const cause = t(`${isCausedByPeer ? 'peer' : 'local'}.${reason}`, { name });

  return (
    <View collapsable={false} aria-live="polite">
      <Tag
        isCentered
        accent={reason === 'hang_up' ? 'primary' : 'warning'}
        label={reason === 'hang_up' ? cause : t(`outcomes.${media}`, { cause })}
      />
      {canRetry && (
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="refresh-cw"
            label={t(`retry.${media}`)}
            isLoading={videoRetry.isPending}
            onPress={media === 'audio' ? videoRetry.run : onRetry}
          />
          {reason === 'permission_denied' && !isCausedByPeer && (
            <Button
              variant="text"
              icon="settings"
              label={t('openSettings')}
              onPress={settingsOpening.run}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
