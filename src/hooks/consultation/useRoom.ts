import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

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

  // A socket counts as attendance and presence, and a relative may be holding the locked phone.
  useFocusEffect(useCallback(() => (isLocked ? undefined : room.openRoom()), [isLocked, room]));

  return room;
}
