import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useCycleOverview } from '@/hooks/cycle/useCycleOverview';
import { useAction } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useProfile } from '@/hooks/useProfile';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { Gap } from '@/lib/cycle/analyzeCycles';
import { addDays, type CalendarDate } from '@/lib/dates';
import { useAccount } from '@/providers/AccountProvider';
import type { StoredValue } from '@/stores/valueStore';

const LATE_ADVICE_DAYS = 7;

/** The start of the last gap for which she confirmed that no period is missing. */
const CONFIRMED_GAP_START: StoredValue<CalendarDate | null> = {
  key: 'confirmedGapStart',
  initialValue: null,
};

function ConsultationAdvice({
  name,
}: {
  name: 'late' | 'lateUnder15' | 'long' | 'short';
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Notice title={t(`cycle.advice.${name}.title`)} text={t(`cycle.advice.${name}.message`)}>
      <Button
        variant="outlined"
        label={t('cycle.advice.book')}
        onPress={() => router.push('/book?topic=advice')}
      />
    </Notice>
  );
}

function MissedEntryQuestion({ gap }: { gap: Gap }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { values } = useAccount();
  const { formatDay } = useDateFormatter();
  const confirmation = useAction(() => values.setValue(CONFIRMED_GAP_START, gap.startDate));
  if (useStoredValue(CONFIRMED_GAP_START) === gap.startDate) {
    return null;
  }
  const middleDate = addDays(gap.startDate, Math.round(gap.dayCount / 2));
  return (
    <Notice
      icon="help-circle"
      title={t('cycle.missedEntry.title')}
      text={t('cycle.missedEntry.message', {
        start: formatDay(gap.startDate),
        end: formatDay(gap.nextStartDate),
      })}
    >
      <Button
        variant="outlined"
        label={t('cycle.missedEntry.add')}
        onPress={() => router.push({ pathname: '/cycle/period', params: { date: middleDate } })}
      />
      <Button
        variant="text"
        accent="warning"
        label={t('cycle.missedEntry.dismiss')}
        onPress={confirmation.run}
      />
    </Notice>
  );
}

export function CycleAdvice(): ReactElement | null {
  const { prediction } = useCycleOverview();
  const { ageBand } = useProfile();
  if (!prediction) {
    return null;
  }
  if (prediction.daysLate >= LATE_ADVICE_DAYS) {
    return <ConsultationAdvice name={ageBand === '<15' ? 'lateUnder15' : 'late'} />;
  }
  if (prediction.pattern) {
    return <ConsultationAdvice name={prediction.pattern} />;
  }
  return prediction.missedEntryGap && <MissedEntryQuestion gap={prediction.missedEntryGap} />;
}
