import type { PregnancyEndReason } from '@shared/pregnancy';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { MotherAndBaby } from '@/components/illustrations/pregnancy/MotherAndBaby';
import { PregnantWoman } from '@/components/illustrations/PregnantWoman';
import { ListRow } from '@/components/ListRow';
import { StatusView } from '@/components/StatusView';
import { SectionRedirect } from '@/components/tracking/SectionRedirect';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecords, useRecordSnapshot } from '@/hooks/useRecords';
import { getDisplayedOutcome } from '@/lib/pregnancy/getDisplayedOutcome';
import { findActivePregnancy, findLastEndedPregnancy } from '@/lib/pregnancy/pregnancyState';

import { ActivePregnancy } from './ActivePregnancy';
import { OUTCOME_ILLUSTRATIONS } from './OutcomeScreen';
import { StartPregnancyButton } from './StartPregnancyButton';

/** Follows a pregnancy that ended without a birth, so it shows no picture of a pregnancy or a baby. */
function StoppedTracker({
  outcome,
}: {
  outcome: Exclude<PregnancyEndReason, 'birth'>;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <Card>
        <StatusView
          illustration={OUTCOME_ILLUSTRATIONS[outcome]}
          title={t('pregnancy.stopped.title')}
          message={t('pregnancy.stopped.message')}
          action={{
            variant: 'tonal',
            label: t('pregnancy.stopped.support'),
            onPress: () => router.push('/pregnancy/end'),
          }}
        />
      </Card>
      <Button
        variant="text"
        label={t('pregnancy.stopped.startAgain')}
        onPress={() => router.push('/pregnancy/form')}
      />
    </>
  );
}

export function PregnancyTracker(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatFullDate } = useDateFormatter();
  const records = useRecordSnapshot();
  const pregnancies = useRecords('pregnancy');
  const activePregnancy = findActivePregnancy(pregnancies);
  const endedPregnancy = findLastEndedPregnancy(pregnancies);
  const [wasActiveOnMount] = useState(activePregnancy !== undefined);

  if (activePregnancy) {
    return <ActivePregnancy pregnancy={activePregnancy} />;
  }
  const outcome = endedPregnancy && getDisplayedOutcome(records, endedPregnancy);
  if (outcome && outcome !== 'birth') {
    return <StoppedTracker outcome={outcome} />;
  }
  if (endedPregnancy && wasActiveOnMount) {
    return <SectionRedirect section="baby" />;
  }
  return (
    <>
      <Card>
        <StatusView
          illustration={PregnantWoman}
          title={t('pregnancy.empty.title')}
          message={t('pregnancy.empty.message')}
        >
          <StartPregnancyButton />
        </StatusView>
      </Card>
      <RowCard>
        {endedPregnancy ? (
          <ListRow
            leading={<IconCircle name="flag" accent="warning" />}
            title={t('pregnancy.previous.title')}
            subtitle={t('pregnancy.previous.subtitle', {
              date: formatFullDate(endedPregnancy.endedDate),
            })}
            onPress={() => router.push('/pregnancy/end')}
          />
        ) : (
          <ListRow
            leading={<MotherAndBaby size={56} />}
            title={t('baby.prompt.title')}
            subtitle={t('baby.prompt.subtitle')}
            onPress={() => router.setParams({ section: 'baby' })}
          />
        )}
      </RowCard>
    </>
  );
}
