import { AGE_BANDS, COUNTRIES, type AgeBand, type Country } from '@shared/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from './Chip';
import { FormField, type FormFieldProps } from './FormField';
import { Flag } from './illustrations/Flag';

interface ProfileFieldProps<Value> extends FormFieldProps {
  value: Value | null;
  onChange(value: Value): void;
}

export function CountryField({
  value,
  onChange,
  ...field
}: ProfileFieldProps<Country>): ReactElement {
  const { t } = useTranslation();
  const choices = COUNTRIES.map((country) => ({
    value: country,
    label: t(`common.countries.${country}`),
    leading: <Flag country={country} />,
  }));
  return (
    <FormField {...field}>
      <ChoiceGroup
        label={field.label}
        choices={choices}
        value={value}
        onChange={onChange}
        columnCount={2}
      />
    </FormField>
  );
}

export function AgeBandField({
  value,
  onChange,
  ...field
}: ProfileFieldProps<AgeBand>): ReactElement {
  const { t } = useTranslation();
  const choices = AGE_BANDS.map((ageBand) => ({
    value: ageBand,
    label: t(`common.ageBands.${ageBand}`),
  }));
  return (
    <FormField {...field}>
      <ChoiceGroup
        label={field.label}
        choices={choices}
        value={value}
        onChange={onChange}
        columnCount={2}
      />
    </FormField>
  );
}
