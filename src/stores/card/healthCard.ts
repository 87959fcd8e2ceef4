import { SINGLETON_RECORD_ID } from '@shared/records';

import { generateCardCode } from '@/lib/card/cardCode';
import { listEntities, type Entity } from '@/lib/sync/records';
import { createUpdatedAt } from '@/lib/sync/serverClock';
import type { CryptoService } from '@/services/StorageServices';

import type { Account } from '../account';
import type { StoredValue } from '../valueStore';

export type HealthCard = Entity<'healthCard'>;

/** The code that she last saw on this device. The card shows a notice when a sync brings another. */
export const ACKNOWLEDGED_CARD_CODE: StoredValue<string | null> = {
  key: 'acknowledgedCardCode',
  initialValue: null,
};

function findCard({ records }: Account): HealthCard | undefined {
  return listEntities(records.getState(), 'healthCard')[0];
}

async function saveNewCode(account: Account, cardCode: string, replacedAt?: string): Promise<void> {
  await account.records.saveRecord('healthCard', {
    id: SINGLETON_RECORD_ID,
    cardCode,
    nfcWrittenAt: null,
    replacedAt,
  });
  await account.values.setValue(ACKNOWLEDGED_CARD_CODE, cardCode);
}

/** A first code has no `replacedAt`, so the server never lets it overwrite a code that is on a tag. */
export async function ensureCard(account: Account, crypto: CryptoService): Promise<void> {
  const card = findCard(account);
  if (card) {
    await account.values.updateValue(ACKNOWLEDGED_CARD_CODE, (code) => code ?? card.cardCode);
  } else {
    await saveNewCode(account, generateCardCode(crypto));
  }
}

export function replaceCardCode(account: Account, crypto: CryptoService): Promise<void> {
  const replacedAt = createUpdatedAt(account.getServerTime(), findCard(account)?.replacedAt);
  return saveNewCode(account, generateCardCode(crypto), replacedAt);
}

/** Returns false, and saves nothing, when a sync replaced `writtenCode` during the write. */
export async function recordTagWrite(account: Account, writtenCode: string): Promise<boolean> {
  const card = findCard(account);
  if (card?.cardCode !== writtenCode) {
    return false;
  }
  const nfcWrittenAt = account.getServerTime().toISOString();
  await account.records.saveRecord('healthCard', { ...card, nfcWrittenAt });
  return true;
}
