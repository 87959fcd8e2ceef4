import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { WashBasin } from '@/components/illustrations/WashBasin';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useCycleOverview } from '@/hooks/cycle/useCycleOverview';

import { CycleAdvice } from './CycleAdvice';
import { CycleCalendar } from './CycleCalendar';
import { LogPeriodButton } from './LogPeriodButton';

export function CycleTracker(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const overview = useCycleOverview();
  const reason = overview.noPredictionReason;

  return (
    <>
      {reason && reason !== 'noEntries' && (
        <Notice
          title={t(`cycle.noPrediction.${reason}.title`)}
          text={t(`cycle.noPrediction.${reason}.message`)}
        />
      )}
      <CycleCalendar overview={overview} />
      {reason !== 'pregnant' && <LogPeriodButton overview={overview} />}
      {overview.prediction && !overview.isFertileWindowShown && (
        <Notice accent="assistant" text={t('contraception.fertileWindowHidden')} />
      )}
      <CycleAdvice />
      <RowCard>
        <ListRow
          leading={<WashBasin size={60} />}
          title={t('cycle.hygiene.title')}
          subtitle={t('cycle.hygiene.subtitle')}
          onPress={() => router.navigate('/learn?topic=periods')}
        />
      </RowCard>
      <RowCard>
        <ListRow
          leading={<IconCircle name="bar-chart-2" />}
          title={t('cycle.history.title')}
          subtitle={t('cycle.history.subtitle')}
          onPress={() => router.push('/cycle/history')}
        />
        <ListRow
          leading={<IconCircle name="shield" accent="assistant" />}
          title={t('contraception.title')}
          onPress={() => router.push('/contraception')}
        />
        <ListRow
          leading={<IconCircle name="bell" accent="warning" />}
          title={t('reminders.title')}
          onPress={() => router.push('/reminders')}
        />
        <ListRow
          leading={<IconCircle name="sliders" accent="pregnancy" />}
          title={t('cycle.settings.title')}
          onPress={() => router.push('/cycle/settings')}
        />
      </RowCard>
    </>
  );
}
