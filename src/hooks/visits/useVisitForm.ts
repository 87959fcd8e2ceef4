import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftForm, type DraftForm } from '@/hooks/tracking/useDraftForm';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { useUndoableDeletion } from '@/hooks/useUndoableDeletion';
import type { CarePlan } from '@/lib/visits/carePlan';
import { buildTimeline, type TimelineEntry } from '@/lib/visits/timeline';
import type { Visit } from '@/lib/visits/visit';
import {
  convertVisitDraft,
  createVisitDraft,
  validateVisitDraft,
  type VisitDraft,
} from '@/lib/visits/visitDraft';
import { useAccount } from '@/providers/AccountProvider';

interface VisitForm extends DraftForm<VisitDraft>, Pick<TimelineEntry, 'contact' | 'visit'> {
  deleteVisit(visit: Visit): void;
}

export function useVisitForm(plan: CarePlan, entryKey: string | undefined): VisitForm {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { formatFullDate } = useDateFormatter();
  const today = useToday();
  const deleteWithUndo = useUndoableDeletion();
  const [entry] = useState(() => buildTimeline(plan, today).find(({ key }) => key === entryKey));

  const form = useDraftForm({
    createDraft: () => createVisitDraft(plan, entry, today),
    validateDraft(draft) {
      const error = validateVisitDraft(draft, plan, today);
      return error && t(`visits.form.errors.${error}`, { date: formatFullDate(plan.startDate) });
    },
    saveDraft: (draft) =>
      records.saveRecord('visit', {
        ...convertVisitDraft(draft, plan.scope),
        id: entry?.visit?.id,
      }),
  });

  return {
    ...form,
    contact: entry?.contact,
    visit: entry?.visit,
    deleteVisit: (visit) =>
      form.completion.run(() => deleteWithUndo('visit', visit, t('visits.form.deleted'))),
  };
}
