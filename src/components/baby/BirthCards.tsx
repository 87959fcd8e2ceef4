import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RejectedRecordTag } from '@/components/sync/RejectedRecordTag';
import { DangerSignsLink } from '@/components/urgentHelp/DangerSignsLink';
import { VisitSummaryCard } from '@/components/visits/VisitSummaryCard';
import { useActivePregnancy } from '@/hooks/pregnancy/useActivePregnancy';
import { useToday } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { getPostnatalPlan, listVaccinationPlans } from '@/lib/baby/babyPlans';
import type { Birth } from '@/lib/baby/births';
import { getTimelineHref } from '@/lib/visits/carePlan';

import { BabySummary } from './BabySummary';
import { FertilityCard } from './FertilityCard';
import { PostnatalDangerLinks } from './PostnatalDangerLinks';

export function BirthCards({ birth }: { birth: Birth }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const records = useRecordSnapshot();
  const isPregnant = useActivePregnancy() !== undefined;
  const postnatalPlan = getPostnatalPlan(records, birth);
  const isPostnatalPeriod = useToday() <= postnatalPlan.endDate;

  return (
    <>
      <Card>
        <BabySummary birth={birth} />
        <RejectedRecordTag type="child" ids={birth.children.map(({ id }) => id)} />
      </Card>
      {isPostnatalPeriod ? <PostnatalDangerLinks /> : <DangerSignsLink group="newborn" />}
      {isPostnatalPeriod && <VisitSummaryCard plan={postnatalPlan} />}
      {listVaccinationPlans(records, birth).map((plan) => (
        <VisitSummaryCard key={plan.scope.ownerId} plan={plan} />
      ))}
      {!isPregnant && <FertilityCard />}
      <RowCard>
        {!isPostnatalPeriod && postnatalPlan.visits.length > 0 && (
          <ListRow
            leading={<IconCircle name="calendar" accent="pregnancy" />}
            title={t('baby.postnatalHistory')}
            onPress={() => router.push(getTimelineHref(postnatalPlan.scope))}
          />
        )}
        <ListRow
          leading={<IconCircle name="book-open" accent="warning" />}
          title={t('baby.learn')}
          onPress={() => router.navigate('/learn?topic=baby')}
        />
        <ListRow
          leading={<IconCircle name="edit-2" />}
          title={t('baby.edit')}
          onPress={() => router.push({ pathname: '/baby/form', params: { birthId: birth.id } })}
        />
        <ListRow
          leading={<IconCircle name="plus" accent="pregnancy" />}
          title={t('baby.addAnother')}
          onPress={() => router.push('/baby/form')}
        />
      </RowCard>
    </>
  );
}
