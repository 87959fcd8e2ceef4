import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CalendarPage } from '@/components/illustrations/CalendarPage';
import { StatusView } from '@/components/StatusView';
import { Tag } from '@/components/Tag';
import { TrackingOptOutButton } from '@/components/tracking/TrackingOptOutButton';
import { useCycleHeadline } from '@/hooks/cycle/useCycleHeadline';
import { useCycleOverview } from '@/hooks/cycle/useCycleOverview';
import { useProfile } from '@/hooks/useProfile';
import type { CycleOverview } from '@/lib/cycle/getCycleOverview';
import { getDayMark } from '@/lib/cycle/getDayMark';
import type { CyclePrediction } from '@/lib/cycle/predictCycle';
import { listDates } from '@/lib/dates';

import { CycleRing, MAX_RING_SCALE } from './CycleRing';
import { LogPeriodButton } from './LogPeriodButton';

/** The text stops growing at the same scale as the ring. */
const RING_TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: MAX_RING_SCALE };

function PredictionRing({
  overview,
  prediction,
}: {
  overview: CycleOverview;
  prediction: CyclePrediction;
}): ReactElement {
  const { t } = useTranslation();
  const headline = useCycleHeadline(overview, prediction);
  const { lastPeriodStart, cycleLength, cycleDay, isEstimate } = prediction;
  const marks = listDates(lastPeriodStart, Math.max(cycleLength, cycleDay)).map((date) =>
    getDayMark(overview, date),
  );
  const todayMark = marks[cycleDay - 1];

  return (
    <>
      <CycleRing marks={marks} cycleDay={cycleDay}>
        <AppText variant="secondary" {...RING_TEXT_PROPS}>
          {headline.above}
        </AppText>
        <AppText
          variant={headline.isLong ? 'title' : 'display'}
          color="period"
          {...RING_TEXT_PROPS}
        >
          {headline.main}
        </AppText>
        {headline.below ? (
          <AppText variant="secondary" {...RING_TEXT_PROPS}>
            {headline.below}
          </AppText>
        ) : null}
        {isEstimate && <Tag accent="warning" label={t('cycle.estimate')} {...RING_TEXT_PROPS} />}
      </CycleRing>
      {(todayMark === 'fertile' || todayMark === 'ovulation') && (
        <Tag accent="fertile" icon="sun" label={t('cycle.ring.fertileToday')} isCentered />
      )}
      {overview.isFertileWindowShown && (
        <AppText variant="secondary" isCentered>
          {t('cycle.notContraception')}
        </AppText>
      )}
    </>
  );
}

interface CycleHomeCardProps {
  /** Offered beside "log my period" when nothing is tracked yet, except under 15. */
  pregnancyPrompt?: ReactNode;
}

export function CycleHomeCard({ pregnancyPrompt }: CycleHomeCardProps): ReactElement {
  const { t } = useTranslation();
  const overview = useCycleOverview();
  const isUnder15 = useProfile().ageBand === '<15';

  if (overview.prediction) {
    return (
      <Card>
        <PredictionRing overview={overview} prediction={overview.prediction} />
        <LogPeriodButton overview={overview} />
      </Card>
    );
  }

  const reason = overview.noPredictionReason ?? 'noEntries';
  const textName = reason === 'noEntries' && isUnder15 ? 'noEntriesUnder15' : reason;
  return (
    <Card>
      <StatusView
        illustration={CalendarPage}
        title={t(`cycle.noPrediction.${textName}.title`)}
        message={t(`cycle.noPrediction.${textName}.message`)}
      >
        <LogPeriodButton overview={overview} />
        {textName === 'noEntries' && pregnancyPrompt}
        {reason === 'noEntries' && <TrackingOptOutButton />}
      </StatusView>
    </Card>
  );
}
