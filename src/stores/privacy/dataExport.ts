import { getLocalDate } from '@/lib/dates';
import { listLocalRecords } from '@/lib/sync/records';
import type { Services } from '@/services/Services';
import type { Schemas } from '@/types/models';

import type { Account } from '../account';
import { STORED_PROFILE } from '../profileStore';
import { RECORD_KEY_PREFIX } from '../recordStore';

/** docs/privacy.md describes the format. Increment this when a field is removed or changes its meaning. */
const FORMAT_VERSION = 1;

function exportDeviceData(account: Account): object {
  const records = listLocalRecords(account.records.getState())
    .filter((record) => record.data !== null)
    .map(({ mutationId, ...record }) => record);
  const values = [...account.values.getState()].filter(
    ([key]) => !key.startsWith(RECORD_KEY_PREFIX) && key !== STORED_PROFILE.key,
  );
  const profile = account.getProfile();
  // A professional's cached bookings, transcripts and notes are her members' data.
  return { profile, records, values: profile.role === 'pro' ? {} : Object.fromEntries(values) };
}

/** Offers the account's data as one JSON file in the share sheet, and removes the file afterwards. */
export async function shareDataExport(
  { clock, exportFiles }: Services,
  account: Account,
  serverData: Schemas['ServerExport'] | null,
): Promise<void> {
  const now = clock.now();
  const content = {
    format: 'karite-export',
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    isComplete: account.isGuest || serverData !== null,
    device: exportDeviceData(account),
    server: serverData,
  };
  try {
    await exportFiles.shareFile(
      `karite-${getLocalDate(now)}.json`,
      JSON.stringify(content, null, 2),
    );
  } finally {
    await exportFiles.deleteFiles();
  }
}
