import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsConcealed } from '@/hooks/privacy/useLock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { getLocalDate, getLocalInstant, getLocalTime, type CalendarDate } from '@/lib/dates';
import { useServices } from '@/providers/RuntimeProvider';

import { AppText } from './AppText';
import { FormField, useFieldStyles, type FormFieldProps } from './FormField';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FormFieldProps {
  mode: 'date' | 'time';
  /** Null while nothing is chosen. */
  valueText: string | null;
  initialSelection: Date;
  onConfirm(selection: Date): void;
}

function PickerField({
  mode,
  valueText,
  initialSelection,
  onConfirm,
  ...field
}: PickerFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  // A native picker is drawn above the lock screen.
  const isConcealed = useIsConcealed();
  const text = valueText ?? t(`common.choose.${mode}`);

  return (
    <FormField {...field}>
      <Touchable
        aria-label={`${field.label}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.control,
          styles.control,
          Boolean(field.error) && fieldStyles.invalidControl,
        ]}
      >
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} size={20} color="primary" />
        <AppText color={valueText ? 'textPrimary' : 'textSecondary'} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      {isOpen && !isConcealed && (
        <DateTimePicker
          mode={mode}
          value={initialSelection}
          language={i18n.language}
          confirmLabel={t('common.ok')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selection) => {
            setIsOpen(false);
            onConfirm(selection);
          }}
        />
      )}
    </FormField>
  );
}

interface DateFieldProps extends FormFieldProps {
  value: CalendarDate | null;
  /** Where the picker opens while `value` is null. Defaults to today. */
  suggestedValue?: CalendarDate;
  onChange(value: CalendarDate): void;
}

export function DateField({
  value,
  suggestedValue,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { formatFullDate } = useDateFormatter();
  const today = useToday();
  return (
    <PickerField
      {...field}
      mode="date"
      valueText={value && formatFullDate(value)}
      initialSelection={getLocalInstant(value ?? suggestedValue ?? today, '12:00')}
      onConfirm={(selection) => onChange(getLocalDate(selection))}
    />
  );
}

interface TimeFieldProps extends FormFieldProps {
  /** `HH:mm`. */
  value: string;
  onChange(value: string): void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const { formatTime } = useDateFormatter();
  const instant = getLocalInstant(useToday(), value);
  return (
    <PickerField
      {...field}
      mode="time"
      valueText={formatTime(instant)}
      initialSelection={instant}
      onConfirm={(selection) => onChange(getLocalTime(selection))}
    />
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { flex: 1 },
});
