import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Tag } from '@/components/Tag';
import { findLocalRecord, type RecordType } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';

interface RejectedRecordTagProps {
  type: RecordType;
  /** The records that the surrounding row or card shows. */
  ids: string[];
}

/** Flags a record that the server rejected, and that therefore exists only on this device. */
export function RejectedRecordTag({ type, ids }: RejectedRecordTagProps): ReactElement | null {
  const { t } = useTranslation();
  const isRejected = useStore(useAccount().records, (snapshot) =>
    ids.some((id) => findLocalRecord(snapshot, { type, id })?.syncState === 'rejected'),
  );
  return isRejected ? (
    <Tag accent="warning" icon="cloud-off" label={t('sync.rejectedTag')} />
  ) : null;
}
