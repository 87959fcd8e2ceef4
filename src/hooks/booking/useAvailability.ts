import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/lib/api/client';
import type { BookingFilter, Slot } from '@/lib/booking/slots';
import { useAccount } from '@/providers/AccountProvider';
import type { Schemas } from '@/types/models';

export const AVAILABILITY_QUERY_KEY = 'availability';

export function useProfessionals(
  filter: BookingFilter,
): UseQueryResult<Schemas['ListedProfessional'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [AVAILABILITY_QUERY_KEY, 'professionals', filter],
    queryFn: async () =>
      (await readData(api.GET('/pros', { params: { query: filter } }))).professionals,
    gcTime: 0,
  });
}

export function useAvailableSlots(proId: string, { mode }: BookingFilter): UseQueryResult<Slot[]> {
  const { api } = useAccount();
  const params = { path: { id: proId }, query: { mode } };
  return useQuery({
    queryKey: [AVAILABILITY_QUERY_KEY, 'slots', params],
    queryFn: async () => (await readData(api.GET('/pros/{id}/slots', { params }))).slots,
    gcTime: 0,
  });
}
