import type { CardSummary } from '@shared/cardSummary';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';

interface SummaryField {
  name: keyof CardSummary;
  label: string;
  value: string;
}

/** Omits an absent due date: the card must not suggest a pregnancy to a child, or after a loss. */
export function useSummaryFields({
  bloodGroup,
  dueDate,
  lastVisitAt,
}: CardSummary): SummaryField[] {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormatter();

  function createField(name: keyof CardSummary, value: string): SummaryField {
    return { name, label: t(`card.fields.${name}`), value };
  }

  return [
    createField(
      'bloodGroup',
      bloodGroup ? t('card.selfReported', { bloodGroup }) : t('card.noBloodGroup'),
    ),
    ...(dueDate ? [createField('dueDate', formatFullDate(dueDate))] : []),
    createField('lastVisitAt', lastVisitAt ? formatFullDate(lastVisitAt) : t('card.noVisit')),
  ];
}
