import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { BloodGroupField } from '@/components/pregnancy/BloodGroupField';
import { PregnancyDateCard } from '@/components/pregnancy/PregnancyDateCard';
import { ConfirmationButton } from '@/components/tracking/ConfirmationButton';
import { FormScreen } from '@/components/tracking/FormScreen';
import { usePregnancyForm } from '@/hooks/pregnancy/usePregnancyForm';
import { planPregnancyDeletion } from '@/lib/pregnancy/pregnancyChanges';
import { useAccount } from '@/providers/AccountProvider';

export default function PregnancyFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const form = usePregnancyForm();
  const { pregnancy } = form;

  function deletePregnancy(pregnancyId: string): void {
    form.completion.run(() =>
      records.applyChanges(planPregnancyDeletion(records.getState(), pregnancyId)),
    );
  }

  return (
    <FormScreen title={t('pregnancy.form.title')} form={form}>
      <PregnancyDateCard form={form} />
      <Card>
        <BloodGroupField
          value={form.draft.bloodGroup}
          onChange={(bloodGroup) => form.updateDraft({ bloodGroup })}
        />
      </Card>
      {pregnancy && (
        <ConfirmationButton
          accent="danger"
          icon="trash-2"
          label={t('pregnancy.deletion.action')}
          question={t('pregnancy.deletion.question')}
          message={t('pregnancy.deletion.message')}
          confirmLabel={t('pregnancy.deletion.confirm')}
          onConfirm={() => deletePregnancy(pregnancy.id)}
        />
      )}
    </FormScreen>
  );
}
