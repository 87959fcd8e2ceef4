import { normalizeMessageText } from '@shared/message';
import { useStore } from 'zustand';

import type { Booking } from '@/lib/booking/bookings';
import { useAccount } from '@/providers/AccountProvider';
import { findPendingNote } from '@/stores/consultation/pendingNotes';

import { useSavedDraft } from './useDraft';

/** The note as the professional last shared it, even if it has not yet left this device. */
export function useSharedNote(booking: Booking): { text: string; isPending: boolean } {
  const { values } = useAccount();
  const pendingNote = useStore(values, () => findPendingNote(values, booking.id));
  return { text: pendingNote?.text ?? booking.note ?? '', isPending: pendingNote !== undefined };
}

/** This device's draft of the note, or null when it is empty or equals the shared note. */
export function useUnsharedNote(booking: Booking): string | null {
  const sharedText = useSharedNote(booking).text;
  const draft = normalizeMessageText(useSavedDraft(`note/${booking.id}`) ?? '');
  return draft === '' || draft === sharedText ? null : draft;
}
