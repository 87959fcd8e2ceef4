import type { BloodGroup } from '@shared/pregnancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { RapidTest } from '@/components/illustrations/unprotectedSex/careSteps';
import { BloodGroupField } from '@/components/pregnancy/BloodGroupField';
import { StatusView } from '@/components/StatusView';
import { FormScreen } from '@/components/tracking/FormScreen';
import { useCardSummary } from '@/hooks/card/useCardSummary';
import { useDraftForm } from '@/hooks/tracking/useDraftForm';
import { planBloodGroupChange } from '@/lib/card/bloodGroupChanges';
import { useAccount } from '@/providers/AccountProvider';

export default function BloodGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const summary = useCardSummary();
  const form = useDraftForm<{ bloodGroup: BloodGroup | null }>({
    createDraft: () => ({ bloodGroup: summary.bloodGroup }),
    saveDraft: ({ bloodGroup }) =>
      records.applyChanges(planBloodGroupChange(records.getState(), bloodGroup)),
  });

  return (
    <FormScreen title={t('card.bloodGroup.title')} form={form}>
      <StatusView
        illustration={RapidTest}
        title={t('card.bloodGroup.question')}
        message={t('card.bloodGroup.message')}
      />
      <Card>
        <BloodGroupField
          value={form.draft.bloodGroup}
          onChange={(bloodGroup) => form.updateDraft({ bloodGroup })}
        />
      </Card>
    </FormScreen>
  );
}
