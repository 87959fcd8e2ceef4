import { useMemo } from 'react';

import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import type { Audience } from '@/lib/learn/audience';

export function useAudience(): Audience {
  const { ageBand } = useProfile();
  const pregnancies = useRecords('pregnancy');
  return useMemo(() => ({ ageBand, pregnancies }), [ageBand, pregnancies]);
}
