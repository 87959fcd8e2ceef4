import type { PregnancyEndReason } from '@shared/pregnancy';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PostnatalDangerLinks } from '@/components/baby/PostnatalDangerLinks';
import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Header';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import { MotherAndBaby } from '@/components/illustrations/pregnancy/MotherAndBaby';
import { OilLamp } from '@/components/illustrations/pregnancy/OilLamp';
import { SheaBranch } from '@/components/illustrations/SheaBranch';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { ConfirmationButton } from '@/components/tracking/ConfirmationButton';
import { useAction } from '@/hooks/useAction';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { getDisplayedOutcome } from '@/lib/pregnancy/getDisplayedOutcome';
import { planPregnancyReopening } from '@/lib/pregnancy/pregnancyChanges';
import type { EndedPregnancy } from '@/lib/pregnancy/pregnancyState';
import { useAccount } from '@/providers/AccountProvider';

import { AftercareCards } from './AftercareCards';

export const OUTCOME_ILLUSTRATIONS: Record<PregnancyEndReason, IllustrationComponent> = {
  birth: MotherAndBaby,
  loss: OilLamp,
  other: SheaBranch,
};

function BirthLinks(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <Button
        icon="heart"
        label={t('baby.open')}
        onPress={() => router.dismissTo('/tracking?section=baby')}
      />
      <PostnatalDangerLinks />
    </>
  );
}

export function OutcomeScreen({ pregnancy }: { pregnancy: EndedPregnancy }): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const reopening = useAction(() =>
    records.applyChanges(planPregnancyReopening(records.getState(), pregnancy)),
  );
  const reason = getDisplayedOutcome(useRecordSnapshot(), pregnancy);

  return (
    <Screen header={<BackHeader title={t('home.trackingTitle')} />}>
      <StatusView
        illustration={OUTCOME_ILLUSTRATIONS[reason]}
        title={t(`pregnancy.outcomes.${reason}.title`)}
        message={t(`pregnancy.outcomes.${reason}.message`)}
      />
      {reason === 'birth' ? <BirthLinks /> : <AftercareCards />}
      <ConfirmationButton
        icon="rotate-ccw"
        accent={reason === 'birth' ? 'danger' : 'primary'}
        label={t('pregnancy.reopening.action')}
        question={t('pregnancy.reopening.question')}
        message={t(`pregnancy.reopening.${reason === 'birth' ? 'birthMessage' : 'message'}`)}
        confirmLabel={t('pregnancy.reopening.confirm')}
        onConfirm={reopening.run}
      />
    </Screen>
  );
}
