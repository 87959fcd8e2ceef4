import { useRecords } from '@/hooks/useRecords';
import { findActivePregnancy, type Pregnancy } from '@/lib/pregnancy/pregnancyState';

export function useActivePregnancy(): Pregnancy | undefined {
  return findActivePregnancy(useRecords('pregnancy'));
}
