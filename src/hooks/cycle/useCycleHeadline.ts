import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { findEntryOnDate, type CycleOverview } from '@/lib/cycle/getCycleOverview';
import type { CyclePrediction } from '@/lib/cycle/predictCycle';
import { countDaysBetween } from '@/lib/dates';

interface CycleHeadline {
  above: string;
  main: string;
  below?: string;
  /** `main` is a word, which needs a smaller size than a count of days. */
  isLong?: boolean;
}

/** Returns the three lines inside the cycle ring. */
export function useCycleHeadline(
  overview: CycleOverview,
  prediction: CyclePrediction,
): CycleHeadline {
  const { t } = useTranslation();
  const date = useDateFormatter().formatDay(prediction.nextPeriodStart);
  const daysUntilPeriod = countDaysBetween(overview.today, prediction.nextPeriodStart);

  if (findEntryOnDate(overview, overview.today)) {
    return {
      above: t('cycle.ring.period'),
      main: t('cycle.ring.day', { day: prediction.cycleDay }),
      below: t('cycle.ring.nextAround', { date }),
    };
  }
  if (prediction.daysLate > 0) {
    const count = prediction.daysLate;
    return {
      above: t('cycle.ring.expectedOn', { date }),
      main: t('cycle.ring.daysLate', { count }),
      isLong: true,
    };
  }
  if (daysUntilPeriod === 0) {
    return { above: t('cycle.ring.expected'), main: t('cycle.ring.today'), isLong: true };
  }
  return {
    above: t('cycle.ring.periodIn'),
    main: t('common.days', { count: daysUntilPeriod }),
    below: t('cycle.ring.around', { date }),
  };
}
