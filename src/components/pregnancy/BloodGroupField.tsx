import { BLOOD_GROUPS, type BloodGroup } from '@shared/pregnancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup, type Choice } from '@/components/Chip';
import { FormField } from '@/components/FormField';

interface BloodGroupFieldProps {
  value: BloodGroup | null;
  onChange(value: BloodGroup | null): void;
}

export function BloodGroupField({ value, onChange }: BloodGroupFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('pregnancy.bloodGroup.label');
  const choices: Choice<BloodGroup | 'unknown'>[] = [
    ...BLOOD_GROUPS.map((bloodGroup) => ({ value: bloodGroup, label: bloodGroup })),
    { value: 'unknown', label: t('pregnancy.bloodGroup.unknown') },
  ];
  return (
    <FormField label={label} hint={t('pregnancy.bloodGroup.hint')}>
      <ChoiceGroup
        label={label}
        choices={choices}
        columnCount={4}
        value={value ?? 'unknown'}
        onChange={(choice) => onChange(choice === 'unknown' ? null : choice)}
      />
    </FormField>
  );
}
