import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useAccount } from '@/providers/AccountProvider';
import { getThreadStore } from '@/stores/assistant/threadStore';

/** Tells the server about a cleared thread. After a failure, it tries again on reconnect and on start. */
export function usePendingThreadDeletion(): void {
  const store = getThreadStore(useAccount());
  const isDeletionPending = useStore(store, (state) => state.isDeletionPending);
  const isOnline = useIsOnline();
  const { mutate: sendDeletion } = useMutation({ mutationFn: store.sendDeletion });

  useEffect(() => {
    if (isDeletionPending && isOnline) {
      sendDeletion();
    }
  }, [isDeletionPending, isOnline, sendDeletion]);
}
