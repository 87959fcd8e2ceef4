import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCycleOverview } from '@/hooks/cycle/useCycleOverview';
import { DATE_SOURCES, type PregnancyDraft } from '@/hooks/pregnancy/usePregnancyForm';
import type { DraftForm } from '@/hooks/tracking/useDraftForm';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { getDueDate, getLmpDate, validateLmpDate } from '@/lib/pregnancy/pregnancyDates';
import { getGestationalAge } from '@/lib/pregnancy/pregnancyState';

/** Takes the last period date or the due date, and previews the result before she saves. */
export function PregnancyDateCard({ form }: { form: DraftForm<PregnancyDraft> }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormatter();
  const { today, prediction } = useCycleOverview();
  const { dateSource, lmpDate } = form.draft;
  const isDueDateSource = dateSource === 'dueDate';

  return (
    <Card>
      <FormField label={t('pregnancy.form.dateSource')}>
        <SegmentedControl
          choices={DATE_SOURCES.map((value) => ({
            value,
            label: t(`pregnancy.form.${value}.choice`),
          }))}
          value={dateSource}
          onChange={(value) => form.updateDraft({ dateSource: value })}
        />
      </FormField>
      <DateField
        label={t(`pregnancy.form.${dateSource}.label`)}
        hint={t(`pregnancy.form.${dateSource}.hint`)}
        error={form.errorMessage}
        value={lmpDate && isDueDateSource ? getDueDate(lmpDate) : lmpDate}
        suggestedValue={isDueDateSource ? undefined : prediction?.lastPeriodStart}
        onChange={(date) =>
          form.updateDraft({ lmpDate: isDueDateSource ? getLmpDate(date) : date })
        }
      />
      {lmpDate !== null && !validateLmpDate(lmpDate, today) && (
        <Notice
          accent="primary"
          icon="heart"
          text={t('pregnancy.dueDate', { date: formatFullDate(getDueDate(lmpDate)) })}
          title={t('pregnancy.form.preview', { count: getGestationalAge(lmpDate, today).weeks })}
        />
      )}
    </Card>
  );
}
