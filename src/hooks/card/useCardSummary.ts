import { buildCardSummary, type CardSummary } from '@shared/cardSummary';

import { useRecords } from '@/hooks/useRecords';

export function useCardSummary(): CardSummary {
  const [healthProfile] = useRecords('healthProfile');
  return buildCardSummary(useRecords('pregnancy'), useRecords('visit'), healthProfile);
}
