import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isUnanswered, listThreadItems, type ThreadItem } from '@/lib/assistant/thread';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { getThreadStore, type TurnRequest } from '@/stores/assistant/threadStore';

export interface AssistantThread {
  items: ThreadItem[];
  requests: Partial<Record<string, TurnRequest>>;
  isAwaitingReply: boolean;
  hasSyncFailed: boolean;
  askQuestion(body: string): void;
  retryQuestion(id: string): void;
  syncThread(): void;
}

export function useAssistantThread(): AssistantThread {
  const { connection, services } = useRuntime();
  const store = getThreadStore(useAccount());
  const { turns, requests } = useStore(store);
  const isOnline = useIsOnline();
  const { mutate: syncThread, isError: hasSyncFailed } = useMutation({
    mutationFn: store.syncThread,
  });

  useEffect(() => {
    if (isOnline) {
      syncThread();
    }
  }, [isOnline, syncThread]);

  const ask = useAction(async (body: string) => {
    const id = services.crypto.generateUuid();
    const persistence = store.addQuestion(id, body);
    if (connection.getState().isConnected) {
      // Not awaited: a slow reply must not hold up her next message, which may be an emergency.
      void store.sendTurn(id);
    }
    await persistence;
  });

  return {
    items: useMemo(() => listThreadItems(turns), [turns]),
    requests,
    isAwaitingReply: turns.some(
      (turn) => isUnanswered(turn) && requests[turn.id]?.status === 'sending',
    ),
    hasSyncFailed,
    askQuestion: ask.run,
    retryQuestion: store.sendTurn,
    syncThread: () => syncThread(),
  };
}
