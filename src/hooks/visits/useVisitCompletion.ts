import { useTranslation } from 'react-i18next';

import { useAction, useShowError, type Action } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import type { CarePlan } from '@/lib/visits/carePlan';
import type { TimelineEntry } from '@/lib/visits/timeline';
import { convertVisitDraft, createVisitDraft } from '@/lib/visits/visitDraft';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';

/** Marks `entry` done, with an undo. A contact without a visit gets one, dated today. */
export function useVisitCompletion(plan: CarePlan, entry: TimelineEntry): Action {
  const { t } = useTranslation();
  const { system } = useServices();
  const { records } = useAccount();
  const today = useToday();
  const showError = useShowError();

  function restoreVisit(id: string): void {
    records.applyChanges([{ type: 'visit', id, data: entry.visit ?? null }]).catch(showError);
  }

  return useAction(async () => {
    const visit =
      entry.visit ?? convertVisitDraft(createVisitDraft(plan, entry, today), plan.scope);
    const id = await records.saveRecord('visit', { ...visit, done: true });
    system.showSnackbar({
      text: t('visits.markedDone'),
      action: { label: t('common.cancel'), onPress: () => restoreVisit(id) },
    });
  });
}
