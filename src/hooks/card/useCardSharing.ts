import { CARD_SHARE_DURATION_MINUTES } from '@shared/cardSummary';
import { MINUTE_MS, SECOND_MS } from '@shared/time';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { useAction, type Action } from '@/hooks/useAction';
import { useServerNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import {
  fetchSharing,
  startShare,
  stopShare,
  STORED_CARD_SHARING,
  type CardSharing,
} from '@/stores/card/cardSharing';

const QUERY_KEY_PREFIX = ['cardSharing'];
const POLL_INTERVAL_MS = 15 * SECOND_MS;
const COUNTDOWN_RESOLUTION_MS = 5 * SECOND_MS;

export interface CardSharingState {
  /** Zero when the card is not shared. */
  remainingMinutes: number;
  /** Undefined until this device has loaded the list once. */
  accesses: CardSharing['accesses'] | undefined;
  isConnected: boolean;
  loadError: unknown;
  reload: Action;
  /** Starts the share window with `true`, and stops it with `false`. */
  update: Action<boolean>;
}

function getRemainingMinutes(sharedUntil: string | null | undefined, now: Date): number {
  const remainingMs = sharedUntil ? Math.max(0, Date.parse(sharedUntil) - now.getTime()) : 0;
  return Math.min(Math.ceil(remainingMs / MINUTE_MS), CARD_SHARE_DURATION_MINUTES);
}

/** Polls only while the card is shared and on screen. */
export function useCardSharing(cardCode: string): CardSharingState {
  const account = useAccount();
  const { isConnected, isForeground } = useStore(useRuntime().connection);
  const isFocused = useIsFocused();
  const sharing = useStoredValue(STORED_CARD_SHARING);
  const now = useServerNow(COUNTDOWN_RESOLUTION_MS);
  const remainingMinutes = getRemainingMinutes(sharing?.sharedUntil, now);

  const isShared = remainingMinutes > 0;
  const { error: loadError, refetch } = useQuery({
    // With `isShared` in the key, expiry fetches the lookups made after the last poll.
    queryKey: [...QUERY_KEY_PREFIX, cardCode, isShared],
    async queryFn({ signal }) {
      const fetchedSharing = await fetchSharing(account);
      if (!signal.aborted) {
        await account.values.setValue(STORED_CARD_SHARING, fetchedSharing);
      }
      return fetchedSharing;
    },
    enabled: isConnected && isForeground && isFocused,
    refetchInterval: isShared && POLL_INTERVAL_MS,
  });

  async function updateShare(shouldShare: boolean): Promise<void> {
    try {
      const updatedSharing = await (shouldShare
        ? startShare(account, cardCode)
        : stopShare(account));
      // A poll that is still in flight carries the previous state.
      await account.queryClient.cancelQueries({ queryKey: QUERY_KEY_PREFIX });
      await account.values.setValue(STORED_CARD_SHARING, updatedSharing);
    } catch (error) {
      // The server may have applied a request whose response was lost.
      void account.queryClient.invalidateQueries({ queryKey: QUERY_KEY_PREFIX });
      throw error;
    }
  }

  return {
    remainingMinutes,
    accesses: sharing?.accesses,
    isConnected,
    loadError,
    reload: useAction(() => refetch()),
    update: useAction(updateShare, { errorDisplay: 'inline' }),
  };
}
