import { PREGNANCY_END_REASONS } from '@shared/pregnancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BabiesCard } from '@/components/baby/BabiesCard';
import { Card } from '@/components/Card';
import { ChoiceGroup } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/tracking/FormScreen';
import { useEndingForm } from '@/hooks/pregnancy/useEndingForm';
import type { Pregnancy } from '@/lib/pregnancy/pregnancyState';

export function EndingForm({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useTranslation();
  const form = useEndingForm(pregnancy);
  const { draft, errorMessage, updateDraft } = form;
  const question = t('pregnancy.ending.question');

  return (
    <FormScreen title={t('pregnancy.ending.title')} form={form}>
      <Card>
        <FormField label={question} error={draft.endedReason ? undefined : errorMessage}>
          <ChoiceGroup
            label={question}
            columnCount={1}
            choices={PREGNANCY_END_REASONS.map((value) => ({
              value,
              label: t(`pregnancy.ending.reasons.${value}`),
            }))}
            value={draft.endedReason}
            onChange={(endedReason) => updateDraft({ endedReason })}
          />
        </FormField>
      </Card>
      {draft.endedReason !== null && (
        <Card>
          <DateField
            label={t(`pregnancy.ending.${draft.endedReason === 'birth' ? 'birthDate' : 'date'}`)}
            error={errorMessage}
            value={draft.endedDate}
            onChange={(endedDate) => updateDraft({ endedDate })}
          />
        </Card>
      )}
      {draft.endedReason === 'birth' && (
        <BabiesCard babies={draft.babies} onChange={(babies) => updateDraft({ babies })} />
      )}
      <AppText variant="secondary" isCentered>
        {t('pregnancy.ending.hint')}
      </AppText>
    </FormScreen>
  );
}
