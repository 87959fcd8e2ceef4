import { useTranslation } from 'react-i18next';

import { useDraftForm, type DraftForm } from '@/hooks/tracking/useDraftForm';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { resizeBabyDrafts } from '@/lib/baby/childChanges';
import { planPregnancyEnding, type PregnancyEnding } from '@/lib/pregnancy/pregnancyChanges';
import { validateEndedDate } from '@/lib/pregnancy/pregnancyDates';
import type { Pregnancy } from '@/lib/pregnancy/pregnancyState';
import { useAccount } from '@/providers/AccountProvider';

export function useEndingForm(pregnancy: Pregnancy): DraftForm<PregnancyEnding> {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { country } = useProfile();
  const today = useToday();
  return useDraftForm<PregnancyEnding>({
    createDraft: () => ({
      endedReason: null,
      endedDate: today,
      country,
      babies: resizeBabyDrafts([], 1),
    }),
    validateDraft({ endedReason, endedDate }) {
      const error = endedReason
        ? validateEndedDate(endedDate, pregnancy.lmpDate, today)
        : 'missingReason';
      return error && t(`pregnancy.ending.errors.${error}`);
    },
    saveDraft: (draft) =>
      records.applyChanges(planPregnancyEnding(records.getState(), pregnancy, draft)),
  });
}
