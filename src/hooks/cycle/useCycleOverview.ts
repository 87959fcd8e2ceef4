import { useMemo } from 'react';

import { useToday } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { getCycleOverview, type CycleOverview } from '@/lib/cycle/getCycleOverview';

export function useCycleOverview(): CycleOverview {
  const records = useRecordSnapshot();
  const today = useToday();
  return useMemo(() => getCycleOverview(records, today), [records, today]);
}
