import { FLOW_LEVELS } from '@shared/cycle';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceGroup, MultipleChoiceGroup } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/tracking/FormScreen';
import { SPACING } from '@/constants/theme';
import { usePeriodForm, type PeriodFormParams } from '@/hooks/cycle/usePeriodForm';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { PeriodError } from '@/lib/cycle/validatePeriod';
import { countDaysBetween } from '@/lib/dates';

const SYMPTOMS = [
  'cramps',
  'headache',
  'backPain',
  'fatigue',
  'nausea',
  'tenderBreasts',
  'moodChanges',
  'acne',
] as const;
const MAX_USUAL_PERIOD_DAYS = 8;

export default function PeriodScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const form = usePeriodForm(useLocalSearchParams<PeriodFormParams>());
  const { draft, entry, extensionOffer, updateDraft } = form;

  function getFieldError(field: PeriodError['field']): string | undefined {
    return form.invalidField === field ? form.errorMessage : undefined;
  }

  function getDurationHint(): string | undefined {
    if (!draft.endDate) {
      return t('cycle.form.noEndHint');
    }
    const count = countDaysBetween(draft.startDate, draft.endDate) + 1;
    if (count > MAX_USUAL_PERIOD_DAYS) {
      return t('cycle.form.longPeriodHint', { count });
    }
    return count > 0 ? t('common.days', { count }) : undefined;
  }

  return (
    <FormScreen title={t('cycle.form.title')} accent="period" form={form}>
      <Card>
        <DateField
          label={t('cycle.form.startDate')}
          error={getFieldError('startDate')}
          value={draft.startDate}
          onChange={(startDate) => updateDraft({ startDate })}
        />
        <DateField
          label={t('cycle.form.endDate')}
          hint={getDurationHint()}
          error={getFieldError('endDate')}
          value={draft.endDate}
          suggestedValue={form.suggestedEndDate}
          onChange={(endDate) => updateDraft({ endDate })}
        />
        {draft.endDate !== null && (
          <Button
            variant="text"
            accent="period"
            label={t('cycle.form.clearEndDate')}
            onPress={() => updateDraft({ endDate: null })}
          />
        )}
      </Card>
      <Card>
        <FormField
          label={t('cycle.form.flow')}
          hint={draft.flow === 'heavy' ? t('cycle.form.heavyFlowHint') : undefined}
        >
          <ChoiceGroup
            label={t('cycle.form.flow')}
            accent="period"
            choices={FLOW_LEVELS.map((value) => ({ value, label: t(`cycle.flows.${value}`) }))}
            value={draft.flow}
            onChange={(flow) => updateDraft({ flow })}
            chipStyle={styles.chip}
          />
        </FormField>
      </Card>
      <Card>
        <FormField label={t('cycle.form.symptoms')}>
          <MultipleChoiceGroup
            accent="period"
            choices={SYMPTOMS.map((value) => ({ value, label: t(`cycle.symptoms.${value}`) }))}
            values={draft.symptoms}
            onChange={(symptoms) => updateDraft({ symptoms })}
            chipStyle={styles.chip}
          />
        </FormField>
      </Card>
      {entry && (
        <Button
          variant="text"
          accent="danger"
          icon="trash-2"
          label={t('cycle.form.delete')}
          onPress={() => form.deleteEntry(entry)}
        />
      )}
      {extensionOffer && (
        <Dialog
          title={t('cycle.extension.title')}
          message={t('cycle.extension.message', { date: formatDay(extensionOffer.startDate) })}
          actions={[
            {
              label: t('cycle.extension.extend'),
              accent: 'period',
              onPress: () => form.answerExtensionOffer(extensionOffer),
            },
            {
              label: t('cycle.extension.keepSeparate'),
              accent: 'period',
              variant: 'tonal',
              onPress: () => form.answerExtensionOffer(draft),
            },
          ]}
          onDismiss={form.dismissExtensionOffer}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
