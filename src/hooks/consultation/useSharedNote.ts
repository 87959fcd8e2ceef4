import { useStore } from 'zustand';

import type { Booking } from '@/lib/booking/bookings';
import { useAccount } from '@/providers/AccountProvider';
import { findPendingNote } from '@/stores/consultation/pendingNotes';

/** The note as the professional last shared it, even if it has not yet left this device. */
export function useSharedNote(booking: Booking): { text: string; isPending: boolean } {
  const { values } = useAccount();
  const pendingNote = useStore(values, () => findPendingNote(values, booking.id));
  return { text: pendingNote?.text ?? booking.note ?? '', isPending: pendingNote !== undefined };
}
