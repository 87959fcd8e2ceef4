import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftForm, type DraftForm } from '@/hooks/tracking/useDraftForm';
import { useUndoableDeletion } from '@/hooks/useUndoableDeletion';
import { extendPreviousPeriod } from '@/lib/cycle/extendPreviousPeriod';
import {
  getAssumedEndDate,
  type CycleEntry,
  type CycleOverview,
} from '@/lib/cycle/getCycleOverview';
import { validatePeriod, type PeriodError } from '@/lib/cycle/validatePeriod';
import { isCalendarDate, type CalendarDate } from '@/lib/dates';
import type { RecordData } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';

import { useCycleOverview } from './useCycleOverview';

type PeriodDraft = RecordData<'cycleEntry'> & { id?: string };

export type PeriodFormParams = { id?: string; date?: string };

interface PeriodForm extends DraftForm<PeriodDraft> {
  /** The stored entry, unless the period is new. */
  entry: CycleEntry | undefined;
  suggestedEndDate: CalendarDate;
  /** The field that `errorMessage` describes. */
  invalidField: PeriodError['field'] | undefined;
  /** The previous period extended to include the draft, while she is asked whether they are one. */
  extensionOffer: CycleEntry | null;
  /** Saves `period`, which is the extended period or the draft. */
  answerExtensionOffer(period: PeriodDraft): void;
  dismissExtensionOffer(): void;
  deleteEntry(entry: CycleEntry): void;
}

/** A period that would be over by now gets an end date; a recent one is still going on. */
function createDraft(
  { today, periodLength }: CycleOverview,
  date: string | undefined,
): PeriodDraft {
  const startDate = date && isCalendarDate(date) && date < today ? date : today;
  const assumedEndDate = getAssumedEndDate({ startDate }, periodLength);
  return {
    startDate,
    endDate: assumedEndDate < today ? assumedEndDate : null,
    flow: 'medium',
    symptoms: [],
  };
}

export function usePeriodForm({ id, date }: PeriodFormParams): PeriodForm {
  const { t } = useTranslation();
  const { records } = useAccount();
  const overview = useCycleOverview();
  const deleteWithUndo = useUndoableDeletion();
  const [extensionOffer, setExtensionOffer] = useState<CycleEntry | null>(null);
  const entry = overview.entries.find((other) => other.id === id);
  const otherEntries = overview.entries.filter((other) => other !== entry);

  function findError(period: PeriodDraft): PeriodError | null {
    return validatePeriod(period, otherEntries, overview.today);
  }

  function savePeriod(period: PeriodDraft): Promise<unknown> {
    return records.saveRecord('cycleEntry', period);
  }

  const form = useDraftForm<PeriodDraft>({
    createDraft: () => entry ?? createDraft(overview, date),
    validateDraft(period) {
      const error = findError(period);
      return error && t(`cycle.form.errors.${error.code}`);
    },
    saveDraft: savePeriod,
  });
  const { draft, completion } = form;
  const invalidField = findError(draft)?.field;

  return {
    ...form,
    entry,
    suggestedEndDate: getAssumedEndDate({ startDate: draft.startDate }, overview.periodLength),
    invalidField,
    extensionOffer,
    submitDraft() {
      const offer = entry || invalidField ? null : extendPreviousPeriod(draft, otherEntries);
      if (offer) {
        setExtensionOffer(offer);
      } else {
        form.submitDraft();
      }
    },
    answerExtensionOffer(period) {
      setExtensionOffer(null);
      completion.run(() => savePeriod(period));
    },
    dismissExtensionOffer: () => setExtensionOffer(null),
    deleteEntry: (period) =>
      completion.run(() => deleteWithUndo('cycleEntry', period, t('cycle.form.deleted'))),
  };
}
