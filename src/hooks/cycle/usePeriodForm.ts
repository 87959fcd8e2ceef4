import { useState } from 'react';

import { useAction, type Action } from '@/hooks/useAction';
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
import { useRuntime } from '@/providers/RuntimeProvider';

import { useCycleOverview } from './useCycleOverview';

type PeriodDraft = RecordData<'cycleEntry'> & { id?: string };

export type PeriodFormParams = { id?: string; date?: string };

interface PeriodForm {
  draft: PeriodDraft;
  /** The stored entry, unless the period is new. */
  entry: CycleEntry | undefined;
  suggestedEndDate: CalendarDate;
  error: PeriodError | null;
  hasChanges: boolean;
  isFinished: boolean;
  /** The previous period extended to include the draft, while she is asked whether they are one. */
  extensionOffer: CycleEntry | null;
  updateDraft(patch: Partial<PeriodDraft>): void;
  submitDraft(): void;
  dismissExtensionOffer(): void;
  saving: Action<PeriodDraft>;
  deletion: Action<CycleEntry>;
}

/** A period that would be over by now gets an end date; a recent one is still going on. */
function createDraft(
  { today, periodLength }: CycleOverview,
  date: string | undefined,
): PeriodDraft {
  const startDate = date && isCalendarDate(date) ? date : today;
  const assumedEndDate = getAssumedEndDate({ startDate }, periodLength);
  return {
    startDate,
    endDate: assumedEndDate < today ? assumedEndDate : null,
    flow: 'medium',
    symptoms: [],
  };
}

export function usePeriodForm({ id, date }: PeriodFormParams): PeriodForm {
  const { i18n } = useRuntime();
  const { records } = useAccount();
  const overview = useCycleOverview();
  const deleteWithUndo = useUndoableDeletion();
  const entry = overview.entries.find((other) => other.id === id);
  const otherEntries = overview.entries.filter((other) => other !== entry);

  const [initialDraft] = useState<PeriodDraft>(() => entry ?? createDraft(overview, date));
  const [draft, setDraft] = useState(initialDraft);
  const [extensionOffer, setExtensionOffer] = useState<CycleEntry | null>(null);
  const [error, setError] = useState<PeriodError | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  const saving = useAction(async (period: PeriodDraft) => {
    setExtensionOffer(null);
    await records.saveRecord('cycleEntry', period);
    setIsFinished(true);
  });
  const deletion = useAction(async (period: CycleEntry) => {
    await deleteWithUndo('cycleEntry', period, i18n.t('cycle.form.deleted'));
    setIsFinished(true);
  });

  return {
    draft,
    entry,
    suggestedEndDate: getAssumedEndDate({ startDate: draft.startDate }, overview.periodLength),
    error,
    hasChanges: draft !== initialDraft,
    isFinished,
    extensionOffer,
    saving,
    deletion,
    updateDraft(patch) {
      setDraft({ ...draft, ...patch });
      setError(null);
    },
    submitDraft() {
      const validationError = validatePeriod(draft, otherEntries, overview.today);
      const offer = entry ? null : extendPreviousPeriod(draft, otherEntries);
      if (validationError) {
        setError(validationError);
      } else if (offer) {
        setExtensionOffer(offer);
      } else {
        saving.run(draft);
      }
    },
    dismissExtensionOffer: () => setExtensionOffer(null),
  };
}
