import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

interface NumberFieldProps extends FormFieldProps {
  value: number;
  /** The value with its unit. */
  valueText: string;
  range: { min: number; max: number };
  onChange(value: number): void;
}

export function NumberField({
  value,
  valueText,
  range,
  onChange,
  ...field
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label } = field;
  return (
    <FormField {...field}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          variant="filled"
          label={t('common.decrease', { label })}
          isDisabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="title" aria-live="polite" isCentered style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon="plus"
          variant="filled"
          label={t('common.increase', { label })}
          isDisabled={value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1 },
});
