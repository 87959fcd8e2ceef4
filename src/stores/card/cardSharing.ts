import { readData } from '@/lib/api/client';
import { RequestError } from '@/lib/api/RequestError';
import { listUserChanges } from '@/lib/sync/records';
import type { Schemas } from '@/types/models';

import type { Account } from '../account';
import type { StoredValue } from '../valueStore';

export type CardSharing = Schemas['CardSharing'];

/** The server's last answer, for offline use. */
export const STORED_CARD_SHARING: StoredValue<CardSharing | null> = {
  key: 'cardSharing',
  initialValue: null,
};

export async function fetchSharing({ api, records, sync }: Account): Promise<CardSharing> {
  // Uploading a replaced code ends the share window, which the answer must reflect.
  if (listUserChanges(records.getState(), 'pending').some(({ type }) => type === 'healthCard')) {
    await sync.syncNow();
  }
  return readData(api.GET('/me/card-share'));
}

/** Syncs first, so that the professional reads the same summary as on her screen. */
export async function startShare({ api, sync }: Account, cardCode: string): Promise<CardSharing> {
  if (!(await sync.syncNow())) {
    throw sync.getState().error ?? new RequestError('offline', 'sync did not run: no connection');
  }
  return readData(api.PUT('/me/card-share', { body: { cardCode } }));
}

export function stopShare({ api }: Account): Promise<CardSharing> {
  return readData(api.DELETE('/me/card-share'));
}
