import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MethodGrid } from '@/components/contraception/MethodGrid';
import { DateField, TimeField } from '@/components/DateField';
import { FormScreen } from '@/components/tracking/FormScreen';
import { useMethodForm } from '@/hooks/contraception/useMethodForm';
import { useActivePregnancy } from '@/hooks/pregnancy/useActivePregnancy';
import { METHOD_TRAITS } from '@/lib/contraception/methods';

export default function MethodScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useMethodForm();
  const pregnancy = useActivePregnancy();
  const { draft, updateDraft } = form;
  const { followUp } = METHOD_TRAITS[draft.method];

  // A method saved during a pregnancy would never have reminders.
  if (pregnancy) {
    return <Redirect href="/contraception" />;
  }
  return (
    <FormScreen title={t('contraception.form.title')} form={form}>
      <MethodGrid value={draft.method} onChange={form.selectMethod} />
      <Card>
        {followUp === 'daily' && (
          <TimeField
            label={t('contraception.daily.time')}
            hint={t('contraception.daily.timeHint')}
            value={draft.time}
            onChange={(time) => updateDraft({ time })}
          />
        )}
        {followUp === 'renewal' && (
          <DateField
            label={t('contraception.form.renewalDate')}
            hint={t('contraception.form.renewalHint')}
            error={form.errorMessage}
            value={draft.renewalDate}
            onChange={(renewalDate) => updateDraft({ renewalDate })}
          />
        )}
        {followUp === 'none' && (
          <AppText>{t(`contraception.methods.${draft.method}.advice`)}</AppText>
        )}
      </Card>
    </FormScreen>
  );
}
