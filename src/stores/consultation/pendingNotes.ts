import { readData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/RequestError';
import type { Schemas } from '@/types/models';

import type { Account } from '../account';
import type { StoredValue, ValueStore } from '../valueStore';
import { findDraft, saveDraft } from './drafts';

interface PendingNote {
  bookingId: string;
  text: string;
}

/** Notes that the professional has shared and the server has not yet stored. */
export const PENDING_NOTES: StoredValue<PendingNote[]> = { key: 'pendingNotes', initialValue: [] };

export function findPendingNote(values: ValueStore, bookingId: string): PendingNote | undefined {
  return values.getValue(PENDING_NOTES).find((note) => note.bookingId === bookingId);
}

export function enqueueNote(values: ValueStore, note: PendingNote): Promise<void> {
  return values.updateValue(PENDING_NOTES, (notes) => [
    ...notes.filter(({ bookingId }) => bookingId !== note.bookingId),
    note,
  ]);
}

function dequeueNote(values: ValueStore, note: PendingNote): Promise<void> {
  return values.updateValue(PENDING_NOTES, (notes) => notes.filter((other) => other !== note));
}

/** True when sending the note again cannot succeed. */
export function isNoteRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'note_locked', 'not_found', 'forbidden');
}

/** Returns the updated booking, or null without a pending note. A refused note stays as a draft. */
export async function deliverNote(
  { api, values, sync }: Account,
  bookingId: string,
): Promise<Schemas['Booking'] | null> {
  const note = findPendingNote(values, bookingId);
  if (!note) {
    return null;
  }
  const draftKey = `note/${bookingId}` as const;
  try {
    const booking = await readData(
      api.PUT('/consultations/{bookingId}/note', {
        params: { path: { bookingId } },
        body: { text: note.text },
      }),
    );
    await dequeueNote(values, note);
    sync.requestSync();
    return booking;
  } catch (error) {
    if (isNoteRefusal(error)) {
      await saveDraft(values, draftKey, findDraft(values, draftKey) ?? note.text);
      await dequeueNote(values, note);
    }
    throw error;
  }
}
