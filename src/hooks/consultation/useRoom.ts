import { useFocusEffect } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsLocked } from '@/hooks/privacy/useLock';
import { useShowError } from '@/hooks/useAction';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { createRoomStore, type RoomStore } from '@/stores/consultation/roomStore';

/** Keeps the room open while the screen has the focus. Remount the caller for another `bookingId`. */
export function useRoom(bookingId: string): RoomStore {
  const { services, connection } = useRuntime();
  const account = useAccount();
  const showError = useShowError();
  const isLocked = useIsLocked();
  const [room] = useState(() =>
    createRoomStore({ services, connection, account, bookingId }, showError),
  );

  useFocusEffect(room.open);
  useEffect(() => {
    if (isLocked) {
      room.call.endCall('background');
    }
  }, [isLocked, room]);

  return room;
}
