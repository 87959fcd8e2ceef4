import { MINUTE_MS } from '@shared/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useStoredValue } from '@/hooks/useStoredValue';
import { readData } from '@/lib/api/client';
import type { Slot } from '@/lib/booking/slots';
import { useAccount } from '@/providers/AccountProvider';
import type { Account } from '@/stores/account';
import { BOOKING_CACHE } from '@/stores/booking/bookingCache';
import type { Schemas } from '@/types/models';

const PRO_QUERY_KEY = 'pro';
const STALE_TIME_MS = 5 * MINUTE_MS;

/** Reloads the visible screen's slots or profile, and the others' when they are next shown. */
export function invalidateProQueries({ queryClient }: Account): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [PRO_QUERY_KEY] });
}

/** Slots change with bookings, and an operator's command also changes the bookings' revision. Mount it once. */
export function useProQueryUpdates(): void {
  const account = useAccount();
  const { bookings } = useStoredValue(BOOKING_CACHE);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      void invalidateProQueries(account);
    }
  }, [account, bookings, isOnline]);
}

/** Tabs stay mounted, so only the visible one fetches. */
function useProQuery<Data>(name: string, fetchData: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey: [PRO_QUERY_KEY, name],
    queryFn: fetchData,
    enabled: useIsFocused(),
    staleTime: STALE_TIME_MS,
  });
}

export function useProOverview(): UseQueryResult<Schemas['ProfessionalOverview']> {
  const { api } = useAccount();
  return useProQuery('overview', () => readData(api.GET('/me/professional')));
}

export function useOwnSlots(): UseQueryResult<Slot[]> {
  const { api } = useAccount();
  return useProQuery('slots', async () => (await readData(api.GET('/slots'))).slots);
}
