import { useStore } from 'zustand';

import { useAccount } from '@/providers/AccountProvider';
import { listUnsentItems } from '@/stores/consultation/pendingDelivery';

/** Counts the consultation messages and notes that the server has not yet received. */
export function useUnsentCount(): number {
  const { values } = useAccount();
  return useStore(values, () => listUnsentItems(values).length);
}
