import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BabiesCard } from '@/components/baby/BabiesCard';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { Notice } from '@/components/Notice';
import { CountryField } from '@/components/ProfileChoices';
import { ConfirmationButton } from '@/components/tracking/ConfirmationButton';
import { FormScreen } from '@/components/tracking/FormScreen';
import { useBirthForm } from '@/hooks/baby/useBirthForm';
import { getChildName } from '@/lib/baby/childNames';

export default function BabyFormScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useBirthForm(useLocalSearchParams<{ birthId?: string }>().birthId);
  const { birth, draft, updateDraft } = form;

  return (
    <FormScreen title={t(birth ? 'baby.form.editTitle' : 'baby.form.addTitle')} form={form}>
      <Card>
        <DateField
          label={t('pregnancy.ending.birthDate')}
          error={form.errorMessage}
          value={draft.birthDate}
          onChange={(birthDate) => updateDraft({ birthDate })}
        />
        {form.endsPregnancy && <Notice text={t('baby.form.endsPregnancy')} />}
      </Card>
      <BabiesCard
        babies={draft.babies}
        minCount={birth?.children.length}
        onChange={(babies) => updateDraft({ babies })}
      />
      <CountryField
        label={t('baby.form.country')}
        hint={t('baby.form.countryHint')}
        value={draft.country}
        onChange={(country) => updateDraft({ country })}
      />
      {birth?.children.map((child) => (
        <ConfirmationButton
          key={child.id}
          accent="danger"
          icon="trash-2"
          label={t('baby.deletion.action', { name: getChildName(t, child) })}
          question={t('baby.deletion.question', { name: getChildName(t, child) })}
          message={t('baby.deletion.message')}
          confirmLabel={t('baby.deletion.confirm')}
          onConfirm={() => form.deleteChild(birth, child)}
        />
      ))}
    </FormScreen>
  );
}
