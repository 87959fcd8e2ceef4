import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowCard } from '@/components/Card';
import { SupplementCard } from '@/components/contraception/SupplementCard';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RejectedRecordTag } from '@/components/sync/RejectedRecordTag';
import { DangerSignsLink } from '@/components/urgentHelp/DangerSignsLink';
import { VisitSummaryCard } from '@/components/visits/VisitSummaryCard';
import { useCardSummary } from '@/hooks/card/useCardSummary';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { getPrenatalPlan } from '@/lib/pregnancy/getPrenatalPlan';
import { getGestationalAge, type Pregnancy } from '@/lib/pregnancy/pregnancyState';

import { ConflictQuestion } from './ConflictQuestion';
import { LateTermNotice } from './LateTermNotice';
import { PregnancySummary } from './PregnancySummary';
import { WeeklyCard } from './WeeklyCard';

export function ActivePregnancy({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay } = useDateFormatter();
  const { bloodGroup } = useCardSummary();
  const { lmpDate } = pregnancy;
  const { weeks } = getGestationalAge(lmpDate, useToday());
  const plan = getPrenatalPlan(useRecordSnapshot(), pregnancy);

  return (
    <>
      <ConflictQuestion />
      <LateTermNotice pregnancy={pregnancy} />
      <Card>
        <PregnancySummary pregnancy={pregnancy} />
        <RejectedRecordTag type="pregnancy" ids={[pregnancy.id]} />
      </Card>
      <DangerSignsLink group="pregnancy" />
      <VisitSummaryCard plan={plan} />
      <WeeklyCard key={weeks} currentWeek={weeks} />
      <SupplementCard />
      <RowCard>
        <ListRow
          leading={<IconCircle name="droplet" accent="period" />}
          title={t('pregnancy.bloodGroup.label')}
          subtitle={
            bloodGroup
              ? t('pregnancy.bloodGroup.selfReported', { bloodGroup })
              : t('pregnancy.bloodGroup.missing')
          }
          onPress={() => router.push('/blood-group')}
        />
        <ListRow
          leading={<IconCircle name="edit-2" />}
          title={t('pregnancy.correctDates')}
          subtitle={t('pregnancy.lmpDate', { date: formatDay(lmpDate) })}
          onPress={() => router.push('/pregnancy/form')}
        />
        <ListRow
          leading={<IconCircle name="flag" accent="warning" />}
          title={t('pregnancy.ending.open')}
          onPress={() => router.push('/pregnancy/end')}
        />
      </RowCard>
    </>
  );
}
