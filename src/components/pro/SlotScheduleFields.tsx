import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MultipleChoiceGroup } from '@/components/Chip';
import { DateField, TimeField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { SPACING } from '@/constants/theme';
import type { SlotForm } from '@/hooks/pro/useSlotForm';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { DAYS_PER_WEEK, getWeekStart, listDates } from '@/lib/dates';

interface FieldBinding {
  value: string;
  error: string | undefined;
  onChange(value: string): void;
}

/** When the slots are: one day and time, or weekdays, hours and a period. */
export function SlotScheduleFields({ form }: { form: SlotForm }): ReactElement {
  const { t } = useTranslation();
  const { formatShortWeekday } = useDateFormatter();
  const { draft, updateDraft, getFieldError } = form;

  function bindField(field: 'firstDate' | 'lastDate' | 'startTime' | 'endTime'): FieldBinding {
    return {
      value: draft[field],
      error: getFieldError(field),
      onChange: (value) => updateDraft({ [field]: value }),
    };
  }

  if (draft.kind === 'single') {
    return (
      <>
        <DateField label={t('pro.slotForm.date')} {...bindField('firstDate')} />
        <TimeField label={t('pro.slotForm.time')} {...bindField('startTime')} />
      </>
    );
  }

  const weekdayChoices = listDates(getWeekStart(draft.firstDate), DAYS_PER_WEEK).map(
    (date, index) => ({
      value: index,
      label: formatShortWeekday(date),
    }),
  );
  return (
    <>
      <FormField label={t('pro.slotForm.weekdays')} error={getFieldError('weekdays')}>
        <MultipleChoiceGroup
          choices={weekdayChoices}
          chipStyle={styles.weekday}
          values={draft.weekdays}
          onChange={(weekdays) => updateDraft({ weekdays })}
        />
      </FormField>
      <View style={styles.row}>
        <View style={styles.column}>
          <TimeField label={t('pro.slotForm.startTime')} {...bindField('startTime')} />
        </View>
        <View style={styles.column}>
          <TimeField label={t('pro.slotForm.endTime')} {...bindField('endTime')} />
        </View>
      </View>
      <DateField label={t('pro.slotForm.firstDate')} {...bindField('firstDate')} />
      <DateField label={t('pro.slotForm.lastDate')} {...bindField('lastDate')} />
    </>
  );
}

const styles = StyleSheet.create({
  // Wide enough for the check mark, so that a tap does not move the other chips.
  weekday: { minWidth: '22.5%', paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexBasis: 160 },
});
