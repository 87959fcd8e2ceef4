import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useUndoOffer } from '@/hooks/useUndoOffer';
import type { CarePlan } from '@/lib/visits/carePlan';
import type { TimelineEntry } from '@/lib/visits/timeline';
import { convertVisitDraft, createVisitDraft } from '@/lib/visits/visitDraft';
import { useAccount } from '@/providers/AccountProvider';

/** Marks `entry` done, with an undo. A contact without a visit gets one, dated today. */
export function useVisitCompletion(plan: CarePlan, entry: TimelineEntry): Action {
  const { t } = useTranslation();
  const { records } = useAccount();
  const today = useToday();
  const offerUndo = useUndoOffer();

  return useAction(async () => {
    const visit =
      entry.visit ?? convertVisitDraft(createVisitDraft(plan, entry, today), plan.scope);
    const id = await records.saveRecord('visit', { ...visit, done: true });
    offerUndo({
      message: t('visits.markedDone'),
      label: t('common.cancel'),
      undoChange: () => records.applyChanges([{ type: 'visit', id, data: entry.visit ?? null }]),
    });
  });
}
