import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { CycleLengthChart } from '@/components/cycle/CycleLengthChart';
import { BackHeader } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { CalendarPage } from '@/components/illustrations/CalendarPage';
import { ListRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { RejectedRecordTag } from '@/components/sync/RejectedRecordTag';
import { Tag } from '@/components/Tag';
import { useCycleOverview } from '@/hooks/cycle/useCycleOverview';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { CycleEntry } from '@/lib/cycle/getCycleOverview';
import type { CyclePrediction } from '@/lib/cycle/predictCycle';
import { countDaysBetween } from '@/lib/dates';

function LikelyRangeCard({ prediction }: { prediction: CyclePrediction }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const range = {
    start: formatDay(prediction.earliestStart),
    end: formatDay(prediction.latestStart),
  };
  return (
    <RowCard>
      <ListRow
        leading={<CalendarPage size={72} />}
        title={t(
          prediction.daysLate > 0 ? 'cycle.history.expectedPeriod' : 'cycle.history.nextPeriod',
        )}
      >
        <AppText color="period">{t('cycle.history.likelyRange', range)}</AppText>
        <AppText variant="secondary">
          {t('cycle.history.cycleLength', { count: prediction.cycleLength })}
        </AppText>
        {prediction.isEstimate && <Tag accent="warning" label={t('cycle.estimate')} />}
      </ListRow>
    </RowCard>
  );
}

function EntryCard({
  entry: { id, startDate, endDate, flow },
}: {
  entry: CycleEntry;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatFullDate } = useDateFormatter();
  const duration = endDate
    ? t('common.days', { count: countDaysBetween(startDate, endDate) + 1 })
    : t('cycle.history.noEndDate');
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle name="droplet" accent="period" />}
        title={formatFullDate(startDate)}
        subtitle={`${duration} · ${t(`cycle.flows.${flow}`)}`}
        onPress={() => router.push({ pathname: '/cycle/period', params: { id } })}
      >
        <RejectedRecordTag type="cycleEntry" ids={[id]} />
      </ListRow>
    </RowCard>
  );
}

export default function CycleHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { entries, prediction } = useCycleOverview();

  return (
    <ScreenFrame header={<BackHeader title={t('cycle.history.title')} />}>
      <CardList
        data={[...entries].reverse()}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        header={
          entries.length > 0 && (
            <>
              {prediction && <LikelyRangeCard prediction={prediction} />}
              <CycleLengthChart entries={entries} />
              <AppText variant="heading" role="heading">
                {t('cycle.history.loggedPeriods')}
              </AppText>
            </>
          )
        }
        ListEmptyComponent={
          <Card>
            <StatusView
              illustration={CalendarPage}
              title={t('cycle.history.empty.title')}
              message={t('cycle.history.empty.message')}
              action={{
                label: t('cycle.logPeriod'),
                accent: 'period',
                icon: 'droplet',
                onPress: () => router.push('/cycle/period'),
              }}
            />
          </Card>
        }
      />
    </ScreenFrame>
  );
}
