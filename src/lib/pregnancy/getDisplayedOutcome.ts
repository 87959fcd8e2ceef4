import type { PregnancyEndReason } from '@shared/pregnancy';

import { findBirth } from '../baby/births';
import type { RecordSnapshot } from '../sync/records';
import type { EndedPregnancy } from './pregnancyState';

/** She may have removed a child who died, so a birth without children gets the neutral outcome. */
export function getDisplayedOutcome(
  records: RecordSnapshot,
  { id, endedReason }: EndedPregnancy,
): PregnancyEndReason {
  if (endedReason === 'birth' && !findBirth(records, id)) {
    return 'other';
  }
  return endedReason ?? 'other';
}
