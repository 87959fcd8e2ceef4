import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Strip } from '@/components/Strip';
import { useRuntime } from '@/providers/RuntimeProvider';

import type { RoomProps } from './RoomProps';

export function ConnectionStrip({ room, booking }: RoomProps): ReactElement | null {
  const { t } = useTranslation();
  const isDisconnected = useStore(room, (state) => state.status === 'disconnected');
  const hasNetwork = useStore(useRuntime().connection, (state) => state.isConnected);
  if (!isDisconnected) {
    return null;
  }
  const cause = hasNetwork ? 'lost' : 'offline';
  const retry = {
    icon: 'refresh-cw',
    label: t('common.retry'),
    onPress: room.restartConnection,
  } as const;
  return (
    <Strip
      icon="wifi-off"
      text={t(`consultation.connection.${booking.endedAt ? 'outdated' : cause}`)}
      action={hasNetwork ? retry : undefined}
    />
  );
}
